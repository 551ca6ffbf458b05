import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { BUSINESS, postInquiry } from '../../../test/factories/corporate.js';
import { startTestServer } from '../../../test/testServer.js';

const OTHER_BUSINESS_NO = '1300000000';

async function startAsMember(overrides = {}) {
  const server = await startTestServer();
  const member = await server.signIn({
    accountType: 'corporate',
    ...overrides,
  });
  return {
    ...server,
    member,
    putBusiness: (changes = {}) =>
      member.client.put('/me/business').send({ ...BUSINESS, ...changes }),
    fetchOverview: async () =>
      (await member.client.get('/me/corporate').expect(200)).body,
    fetchUser: async () => (await member.client.get('/me').expect(200)).body,
    verifyBusiness: (...options) =>
      server.runCommand(
        'verify-business',
        member.user.id,
        BUSINESS.businessNo,
        ...options,
      ),
  };
}

describe('business verification', () => {
  test('leaves a submitted business pending, without the role', async () => {
    const { putBusiness, fetchOverview, fetchUser } = await startAsMember();
    await putBusiness({ businessNo: '123-45-67891' }).expect(204);
    expect((await fetchOverview()).registration).toMatchObject({
      ...BUSINESS,
      state: 'pending',
    });
    expect(await fetchUser()).toMatchObject({
      role: 'member',
      businessNo: null,
    });
  });

  test('grants the role with verify-business', async () => {
    const { putBusiness, verifyBusiness, fetchUser } = await startAsMember();
    await putBusiness();
    await verifyBusiness();
    expect(await fetchUser()).toMatchObject({
      role: 'corporate',
      businessNo: BUSINESS.businessNo,
    });
  });

  test.each(['email', 'phone'])(
    'finds the member by %s',
    async contactField => {
      const { member, putBusiness, runCommand, fetchUser } =
        await startAsMember();
      await putBusiness();
      await runCommand(
        'verify-business',
        member.user[contactField],
        '123-45-67891',
      );
      expect((await fetchUser()).role).toBe('corporate');
    },
  );

  test('refuses to verify a number that the member has replaced', async () => {
    const { putBusiness, verifyBusiness } = await startAsMember();
    await putBusiness({ businessNo: OTHER_BUSINESS_NO });
    await expect(verifyBusiness()).rejects.toThrow(OTHER_BUSINESS_NO);
  });

  test('refuses to verify a member without a submission', async () => {
    const { verifyBusiness } = await startAsMember();
    await expect(verifyBusiness()).rejects.toThrow('no business number');
  });

  test('revokes the role with --reject', async () => {
    const { putBusiness, verifyBusiness, fetchUser } = await startAsMember();
    await putBusiness();
    await verifyBusiness();
    await verifyBusiness('--reject');
    expect(await fetchUser()).toMatchObject({
      role: 'member',
      businessNo: null,
    });
  });

  test('queues a rejected business again when it is corrected', async () => {
    const { putBusiness, verifyBusiness, runCommand } = await startAsMember();
    await putBusiness();
    await verifyBusiness('--reject');
    await putBusiness({ businessNo: OTHER_BUSINESS_NO });
    expect(await runCommand('list-businesses')).toContain(OTHER_BUSINESS_NO);
  });

  test("refuses another number in a verified member's inquiry", async () => {
    const { member, putBusiness, verifyBusiness } = await startAsMember();
    await putBusiness();
    await verifyBusiness();
    const { body } = await postInquiry(member, {
      businessNo: OTHER_BUSINESS_NO,
    }).expect(400);
    expect(body.fieldErrors).toHaveProperty('businessNo');
  });
});

describe('inquiries', () => {
  test('lists a new inquiry with normalized numbers', async () => {
    const { member, fetchOverview } = await startAsMember();
    await postInquiry(member, { businessNo: '123-45-67891' }).expect(201);
    expect((await fetchOverview()).inquiries).toMatchObject([
      {
        ...BUSINESS,
        state: 'new',
        contactPhone: '+8225550123',
        vehicleCount: 12,
      },
    ]);
  });

  test('queues the business of an unverified sender', async () => {
    const { member, fetchOverview } = await startAsMember({
      accountType: 'individual',
    });
    await postInquiry(member);
    expect((await fetchOverview()).registration.state).toBe('pending');
  });

  test("omits another member's inquiries", async () => {
    const { signIn, fetchOverview } = await startAsMember();
    await postInquiry(await signIn()).expect(201);
    expect(await fetchOverview()).toEqual({
      registration: null,
      inquiries: [],
    });
  });

  test.each([
    ['businessNo', '123-45-67890'],
    ['company', ' '],
    ['company', 'a\u0000b'],
    ['company', '가'.repeat(61)],
    ['contactPhone', '12345'],
    ['vehicleCount', 0],
    ['vehicleCount', 1000],
    ['direction', 'lease'],
  ])('rejects the %s %j', async (field, value) => {
    const { member } = await startAsMember();
    const { body } = await postInquiry(member, { [field]: value }).expect(400);
    expect(body.fieldErrors).toHaveProperty(field);
  });

  test('refuses a guest', async () => {
    const { guest } = await startTestServer();
    await postInquiry({ client: guest }).expect(401);
  });

  test('refuses an appraiser', async () => {
    const { member } = await startAsMember({ role: 'appraiser' });
    await postInquiry(member).expect(403);
  });

  test('creates one inquiry for parallel requests with one key', async () => {
    const { member, fetchOverview } = await startAsMember();
    const idempotencyKey = randomUUID();
    await Promise.all(
      [1, 2, 3].map(() => postInquiry(member, { idempotencyKey }).expect(201)),
    );
    expect((await fetchOverview()).inquiries).toHaveLength(1);
  });

  test('refuses the 11th inquiry of a day', async () => {
    const { member } = await startAsMember();
    for (let index = 0; index < 10; index++) {
      await postInquiry(member).expect(201);
    }
    await postInquiry(member).expect(429);
  });

  test.each([
    [['contacted']],
    [['closed']],
    [['contacted', 'closed']],
    [['contacted', 'contacted']],
  ])('applies the updates %j', async states => {
    const { member, runCommand, fetchOverview } = await startAsMember();
    const { id } = (await postInquiry(member)).body;
    for (const state of states) {
      await runCommand('update-inquiry', id, state);
    }
    expect((await fetchOverview()).inquiries[0].state).toBe(states.at(-1));
  });

  test.each([
    ['contacted', 'new'],
    ['closed', 'contacted'],
    ['closed', 'new'],
  ])('refuses a change from %s to %s', async (from, to) => {
    const { member, runCommand } = await startAsMember();
    const { id } = (await postInquiry(member)).body;
    await runCommand('update-inquiry', id, from);
    await expect(runCommand('update-inquiry', id, to)).rejects.toThrow(
      'cannot change',
    );
  });

  test('omits closed inquiries from list-inquiries', async () => {
    const { member, runCommand } = await startAsMember();
    const { id } = (await postInquiry(member)).body;
    await runCommand('update-inquiry', id, 'closed');
    expect(await runCommand('list-inquiries')).not.toContain(id);
  });

  test.each(['list-inquiries', 'list-businesses'])(
    '%s prints typed separators as spaces',
    async command => {
      const { member, runCommand } = await startAsMember();
      await postInquiry(member, { company: 'A\tB\r\nC\u2028D\u202eE' }).expect(
        201,
      );
      expect(await runCommand(command)).toContain('\tA B C D E\t');
    },
  );
});
