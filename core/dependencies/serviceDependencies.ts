import type { FileStore } from './fileStore';
import type { LinkResolver } from './linkResolver';
import type { LocationService } from './locationService';
import type { Observable } from './observable';
import type { ImageEncoder, PhotoSource } from './photoSource';
import type { RoutingService } from './routingService';
import type { SqlConnection } from './sqlConnection';
import type { Clipboard, DeviceLocale, FilePicker, SettingsStore, SystemActions } from './system';

/** The dependencies that are not React components. */
export interface ServiceDependencies {
  appVersion: string;
  openSqlConnection: () => Promise<SqlConnection>;
  fileStore: FileStore;
  settingsStore: SettingsStore;
  locationService: LocationService;
  photoSource: PhotoSource;
  imageEncoder: ImageEncoder;
  clipboard: Clipboard;
  filePicker: FilePicker;
  routingService: RoutingService;
  linkResolver: LinkResolver;
  systemActions: SystemActions;
  deviceLocale: DeviceLocale;
  isOnline: Observable<boolean>;
  isForeground: Observable<boolean>;
  fontScale: Observable<number>;
  generateId: () => string;
}
