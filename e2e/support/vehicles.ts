/** The plate of the fake maker's car. */
export const LINKED_PLATE = '12가3456';

/** Links the fake maker's car to `user`, without the consent page. */
export function linkConnectedCar(backend, { user }) {
  return backend.sendRequest('POST', `/dev/users/${user.id}/connected-car`);
}

/** Makes the fake maker refuse the token of the most recent link. */
export function expireLatestLink(backend) {
  return backend.sendRequest('POST', '/dev/connected-car/expire-latest-token');
}

/** Prices a car through the manual endpoint and returns the estimate. */
export function createEstimate(backend, { token }, overrides = {}) {
  return backend.sendRequest('POST', '/vehicles/manual', {
    token,
    body: {
      plate: '34나5678',
      model: 'Santa Fe',
      year: 2022,
      mileage: '45000',
      options: ['sunroof', 'navigation'],
      ...overrides,
    },
  });
}
