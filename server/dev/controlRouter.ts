import express, { type Router } from 'express';
import { createListing } from './createListing.js';
import { createSignedInUser } from './createUser.js';
import type { DevContext } from './devContext.js';
import { linkConnectedCar } from './linkConnectedCar.js';
import { runCommand, runJob } from './runCommand.js';
import { addListingMedia } from './seed/listingMedia.js';
import { testLogins } from './testLogins.js';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** Controls for the browser preview and the end-to-end tests, mounted at /dev. */
export function createControlRouter(context: DevContext): Router {
  const router = express.Router();

  // The dev server listens on the local network for phones; these controls are for this computer only.
  router.use((request, _response, next) => {
    next(
      LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '')
        ? undefined
        : 'router',
    );
  });
  router.use(express.json());

  router.get('/messages', (_request, response) => {
    response.json(context.mailer.messages.slice(-50).reverse());
  });
  router.get('/logins', (_request, response) => {
    response.json(testLogins);
  });
  router.post('/users', async (request, response) => {
    response.json(await createSignedInUser(context, request.body));
  });
  router.post('/users/:id/connected-car', async (request, response) => {
    await linkConnectedCar(context, request.params.id);
    response.json({});
  });
  router.post('/connected-car/expire-latest-token', (_request, response) => {
    context.connectedCarService.expireLatestToken();
    response.json({});
  });
  router.post('/payments/next-outcome', (request, response) => {
    context.paymentGateway.setNextOutcome(request.body.outcome);
    response.json({});
  });
  router.post('/listings', async (request, response) => {
    const overrides = await addListingMedia(context, request.body);
    response.json(await createListing(context, overrides));
  });
  router.post('/clock/advance', (request, response) => {
    context.clock.advance(request.body.durationMs);
    response.json({ now: context.clock.now() });
  });
  router.post('/clock/reset', (_request, response) => {
    context.clock.reset();
    response.json({ now: context.clock.now() });
  });
  router.post('/jobs/:name', async (request, response) => {
    await runJob(context, request.params.name);
    response.json({});
  });
  router.post('/commands', async (request, response) => {
    response.json({
      output: await runCommand(context, request.body.commandArguments),
    });
  });
  return router;
}
