import { linkConnectedCar } from '../../dev/linkConnectedCar.js';
import { createAddress } from './addresses.js';
import { BUSINESS } from './corporate.js';
import { createDueSale, postOffer, putInspection } from './inspections.js';
import { placeOrder, reserveListing } from './orders.js';
import { confirmPayout, postSaleAction, putPayoutAccount } from './payouts.js';
import { uploadPhoto } from './photos.js';

export const PERSONAL_DATA = {
  name: '삭제대상자',
  email: 'erase-me@example.com',
  phone: '+821077771234',
  plate: '12가3456',
  visitAddress: '방문로 77',
  deliveryAddress: '배송로 88',
  deliveryPhone: '+821077775678',
  notes: '차주 메모',
  offerDetail: '차주 흠집',
  transferReference: '입금자 삭제대상자',
  idempotencyKey: 'key-chosen-by-the-buyer',
  ...BUSINESS,
};

/** `sale` is due. Its appraiser inspects it with a photo and confirms the offer. */
export async function offerWithPhoto(sale) {
  await putInspection(sale, {
    notes: PERSONAL_DATA.notes,
    photoIds: [(await uploadPhoto(sale.appraiser.client)).id],
    lines: [
      {
        reason: 'bodywork',
        detail: PERSONAL_DATA.offerDetail,
        amountKrw: -100_000,
      },
    ],
  }).expect(200);
  await postOffer(sale, sale.saleRequest.estimate.baseKrw - 100_000).expect(
    200,
  );
}

export async function sellCar(server, seller) {
  await linkConnectedCar(server.context, seller.user.id);
  await seller.client.post('/me/connected-car/consents');
  await seller.client
    .post('/vehicles/by-plate')
    .send({ plate: PERSONAL_DATA.plate })
    .expect(201);
  await uploadPhoto(seller.client);
  const sale = await createDueSale(server, {
    seller,
    address: createAddress({ detail: PERSONAL_DATA.visitAddress }),
    photoIds: [(await uploadPhoto(seller.client)).id],
  });
  await offerWithPhoto(sale);
  await postSaleAction(sale, 'accept').expect(200);
  await putPayoutAccount(sale).expect(200);
  await confirmPayout(server, sale);
}

export async function buyCar(server, buyer, listing) {
  await buyer.client
    .put('/me/preferences')
    .send({ budgetKrw: 30_000_000, hashtags: [] })
    .expect(200);
  await buyer.client.post(`/listings/${listing.id}/views`).send({}).expect(204);
  await buyer.client.put(`/favorites/${listing.id}`).expect(204);
  await reserveListing(buyer, listing.id).expect(201);
  const { body: order } = await placeOrder(
    { buyer, listing },
    {
      idempotencyKey: PERSONAL_DATA.idempotencyKey,
      payment: { method: 'cash' },
      address: createAddress({ detail: PERSONAL_DATA.deliveryAddress }),
      contactPhone: PERSONAL_DATA.deliveryPhone,
    },
  ).expect(201);
  await server.runCommand(
    'confirm-deposit',
    order.number,
    '--reference',
    PERSONAL_DATA.transferReference,
  );
  await server.runCommand('advance-order', order.number, 'contracted');
  await server.runCommand('advance-order', order.number, 'delivered');
}
