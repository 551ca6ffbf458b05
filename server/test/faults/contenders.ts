import { fetchListing } from '../factories/listings.js';
import { createBookingInput } from '../factories/saleRequests.js';

// A contender is one member's attempt to take a slot or a car. `send` is safe to repeat.

export async function createSlotContender(server, slotStart: string) {
  const seller = await server.signIn();
  const input = await createBookingInput(server, seller, { slotStart });
  return {
    target: slotStart,
    send: instance =>
      instance.createClient(seller.token).post('/sale-requests').send(input),
    async isHolder() {
      const { body } = await seller.client.get('/sale-requests').expect(200);
      return body.length > 0;
    },
  };
}

export async function createCarContender(server, listingId: string) {
  const buyer = await server.signIn();
  return {
    target: listingId,
    send: instance =>
      instance.createClient(buyer.token).post('/checkouts').send({ listingId }),
    isHolder: async () =>
      (await fetchListing(buyer.client, listingId)).isReservedByViewer,
  };
}

export async function listHolders(contenders) {
  const holders = [];
  for (const contender of contenders) {
    if (await contender.isHolder()) {
      holders.push(contender);
    }
  }
  return holders;
}
