import type { BinaryWriter } from '@/core/dependencies/fileStore';

/** Returns the URI of the file. */
export async function writeWholeFile(writer: BinaryWriter, bytes: Uint8Array): Promise<string> {
  await writer.appendBytes(bytes);
  await writer.close();
  return writer.uri;
}
