import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import express from 'express';
import type {
  ConnectedCarService,
  ConnectedVehicle,
} from '../../src/gateways/connectedCarService.js';
import { renderConsentPage } from './consentPage.js';

const CONSENT_PATH = '/fake-maker/consent';

export const FAKE_VEHICLE: ConnectedVehicle = {
  plate: '12가3456',
  model: 'Grandeur',
  year: 2021,
  trim: '2.5',
  mileageKm: 48_200,
  options: [
    'sunroof',
    'led_headlamps',
    'ventilated_seats',
    'navigation',
    'heated_seats',
    'smart_key',
  ],
};

/** A car maker with one car. A token is valid until a test expires it, also across restarts. */
export function createFakeConnectedCarService(publicUrl: string) {
  const clientBaseUrl = new AsyncLocalStorage<string>();
  const redirectUrlsByState = new Map<string, string>();
  const unusedCodes = new Set<string>();
  const expiredTokens = new Set<string>();
  let latestToken = '';

  function issueCode(): string {
    const code = randomUUID();
    unusedCodes.add(code);
    return code;
  }

  const service: ConnectedCarService = {
    getConsentUrl(state, redirectUrl) {
      const baseUrl = clientBaseUrl.getStore() ?? publicUrl;
      redirectUrlsByState.set(state, redirectUrl.replace(publicUrl, baseUrl));
      return `${baseUrl}${CONSENT_PATH}?state=${state}`;
    },
    async exchangeCode(code) {
      if (!unusedCodes.delete(code)) {
        return null;
      }
      latestToken = randomUUID();
      return latestToken;
    },
    getVehicle: async token => (expiredTokens.has(token) ? null : FAKE_VEHICLE),
  };

  const router = express.Router();
  // `publicUrl` is localhost, but a phone uses the LAN address and the preview uses its proxy.
  router.use((request, _response, next) => {
    const prefix = request.get('X-Forwarded-Prefix') ?? '';
    clientBaseUrl.run(`http://${request.get('Host')}${prefix}`, next);
  });
  router.get(CONSENT_PATH, (request, response) => {
    const state = String(request.query.state);
    const redirectUrl = redirectUrlsByState.get(state);
    if (redirectUrl === undefined) {
      response.status(404).send('Unknown consent. Start again in the app.');
      return;
    }
    response.send(
      renderConsentPage({
        vehicle: FAKE_VEHICLE,
        allowUrl: `${redirectUrl}?state=${state}&code=${issueCode()}`,
        refuseUrl: `${redirectUrl}?state=${state}&error=access_denied`,
      }),
    );
  });

  return {
    ...service,
    /** Serves the consent page. Mounted before the API, whose requests it observes. */
    router,
    issueCode,
    expireLatestToken: () => void expiredTokens.add(latestToken),
  };
}
