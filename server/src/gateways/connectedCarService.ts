export interface ConnectedVehicle {
  plate: string;
  /** English catalogue name, such as "Grandeur". */
  model: string;
  year: number;
  /** English trim name, or null when the maker does not report it. */
  trim: string | null;
  mileageKm: number;
  /** Option codes, such as "sunroof". */
  options: string[];
}

/** The maker's connected-car service, reached through an authorization-code consent flow. */
export interface ConnectedCarService {
  getConsentUrl(state: string, redirectUrl: string): string;
  /** Returns the access token, or null when the maker refuses `code`. */
  exchangeCode(code: string): Promise<string | null>;
  /** Returns null when `token` is refused or expired. */
  getVehicle(token: string): Promise<ConnectedVehicle | null>;
}
