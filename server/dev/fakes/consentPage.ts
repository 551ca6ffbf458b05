import type { ConnectedVehicle } from '../../src/gateways/connectedCarService.js';

interface ConsentPage {
  vehicle: ConnectedVehicle;
  allowUrl: string;
  refuseUrl: string;
}

export function renderConsentPage({
  vehicle,
  allowUrl,
  refuseUrl,
}: ConsentPage): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Connected car consent</title>
<style>
  body { max-width: 380px; margin: 0 auto; padding: 48px 20px; font: 16px/1.5 system-ui, sans-serif; color: #14213d; }
  h1 { font-size: 24px; line-height: 1.25; }
  a { display: block; margin-top: 12px; padding: 14px; border-radius: 10px; text-align: center; font-weight: 700; text-decoration: none; color: inherit; background: #e9edf5; }
  .allow { margin-top: 32px; color: #fff; background: #14213d; }
</style>
<small>Development stand-in for the car maker</small>
<h1>Share your car's details with Carchi?</h1>
<p><strong>${vehicle.year} ${vehicle.model} · ${vehicle.plate}</strong></p>
<ul><li>Plate, model, year and trim<li>Mileage<li>Fitted options</ul>
<a class="allow" href="${encodeURI(allowUrl)}">Allow</a>
<a href="${encodeURI(refuseUrl)}">Refuse</a>
</html>`;
}
