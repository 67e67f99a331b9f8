declare module 'open-location-code' {
  export class OpenLocationCode {
    isFull(code: string): boolean;
    isShort(code: string): boolean;
    decode(fullCode: string): { latitudeCenter: number; longitudeCenter: number };
    recoverNearest(shortCode: string, referenceLat: number, referenceLng: number): string;
  }
}
