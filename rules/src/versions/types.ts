/** Which releases of the app a server supports, and where a phone gets a newer one. */
export interface VersionPolicy {
  minimumVersion: string | null;
  androidUpdateUrl: string | null;
  iosUpdateUrl: string | null;
}
