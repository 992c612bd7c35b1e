import { createHash } from 'node:crypto';

import { MAX_CART_LINES, MAX_CLAIM_COUNT, MAX_LIST_COUNT, MAX_NOTE_LENGTH } from '@marmar/domain';

import { createPersistedStore } from '../../../src/services/storage/createPersistedStore.js';
import { storedFormats } from '../../../src/services/storage/storedFormats.js';
import {
  EMPTY_QUOTE_CART,
  getCartList,
  switchUser,
  updateCartLines,
  updateCheckoutValues,
} from '../../../src/utils/quoteCart/lists.js';
import {
  createList,
  deleteList,
  renameList,
  selectList,
} from '../../../src/utils/quoteCart/projects.js';
import {
  enqueueSubmission,
  findLastReceipt,
  settleSubmission,
} from '../../../src/utils/quoteCart/submissions.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { GUEST } from './createSendSimulation.js';

const LINE = {
  id: 'line-0',
  productId: 'bianco-carrara',
  productName: 'كرارة إيطالي',
  snapshotImageKey: 'f'.repeat(64),
  purpose: 'threshold',
  unit: 'piece',
  quantity: 20,
  lengthCm: 120,
  widthCm: 30,
  thicknessMm: 20,
};

const fillCart = (quoteCart, lines = [LINE]) => updateCartLines(quoteCart, () => lines);
const addProject = (quoteCart, id, lines) =>
  fillCart(createList(quoteCart, { id, name: id }), lines);
const sendCart = (quoteCart, id) =>
  enqueueSubmission(quoteCart, {
    id,
    userId: null,
    details: { guest: GUEST },
    sentAt: 1,
    claimToken: `secret-${id}`,
  });
const sendAndNumber = (quoteCart, id) =>
  settleSubmission(sendCart(quoteCart, id), id, { number: `Q-${id}` });

const TWO_LISTS = addProject(fillCart(EMPTY_QUOTE_CART), 'villa');

describe('projects', () => {
  test('a new project becomes the cart, and leaves no empty unnamed list', () => {
    expect(TWO_LISTS).toMatchObject({
      cartListId: 'villa',
      lists: [{ lines: [LINE] }, { name: 'villa' }],
    });
    expect(addProject(EMPTY_QUOTE_CART, 'villa').lists).toMatchObject([{ name: 'villa' }]);
  });

  test('a new name replaces the one typed at Checkout', () => {
    const typedCart = updateCheckoutValues(TWO_LISTS, () => ({ projectName: 'old', notes: 'x' }));
    const { checkout } = getCartList(renameList(typedCart, 'villa', 'tower'));
    expect(checkout.values).toEqual({ projectName: 'tower', notes: 'x' });
  });

  test('deleting the cart selects another list, and deleting the last one leaves an empty cart', () => {
    const oneList = deleteList(TWO_LISTS, 'villa');
    expect(getCartList(oneList)).toMatchObject({ id: 'first', lines: [LINE] });
    expect(deleteList(oneList, 'first')).toEqual(EMPTY_QUOTE_CART);
  });

  test('a list being sent is neither deleted nor reused, and a later refusal returns its lines', () => {
    const sendingCart = createList(sendCart(fillCart(EMPTY_QUOTE_CART), '1'), {
      id: 'villa',
      name: 'villa',
    });
    expect(() => deleteList(sendingCart, 'first')).toThrow(
      expect.objectContaining({ code: 'list-being-sent' }),
    );
    expect(settleSubmission(sendingCart, '1', { errorCode: 'rate-limited' }).lists).toMatchObject([
      { id: 'first', lines: [LINE], checkout: { errorCode: 'rate-limited' } },
      { id: 'villa', lines: [] },
    ]);
  });

  test('each list shows its own number, whichever reply comes last', () => {
    const sendingCart = selectList(sendCart(TWO_LISTS, '1'), 'first');
    const quoteCart = settleSubmission(sendAndNumber(sendingCart, '2'), '1', { number: 'Q-1' });
    expect(findLastReceipt(quoteCart, null).number).toBe('Q-2');
    expect(findLastReceipt(selectList(quoteCart, 'villa'), null).number).toBe('Q-1');
  });

  test("a guest's contact details are stored until the last list is sent", () => {
    const quoteCart = selectList(sendAndNumber(TWO_LISTS, '1'), 'first');
    expect(quoteCart.guest).toEqual(GUEST);
    expect(JSON.stringify(sendAndNumber(quoteCart, '2'))).not.toContain(GUEST.phone);
  });

  test('the most lists, full and with the longest notes, fit the stored entry', async () => {
    const note = 'م'.repeat(MAX_NOTE_LENGTH);
    const lines = Array.from({ length: MAX_CART_LINES }, (_, index) => ({
      ...LINE,
      id: `line-${index}`,
      note,
    }));
    let quoteCart = EMPTY_QUOTE_CART;
    for (let index = 0; index < MAX_CLAIM_COUNT; index += 1)
      quoteCart = sendAndNumber(fillCart(quoteCart, lines), String(index));
    for (let index = 0; index < MAX_LIST_COUNT; index += 1)
      quoteCart = updateCheckoutValues(addProject(quoteCart, `list-${index}`, lines), () => ({
        notes: note,
      }));
    expect(() => addProject(quoteCart, 'excess')).toThrow(
      expect.objectContaining({ code: 'list-count-limit' }),
    );

    const store = createPersistedStore({
      storage: createMemoryStorage(),
      name: 'quoteCart',
      initialValue: quoteCart,
      onError() {},
    });
    await store.load(storedFormats.quoteCart);
    expect(await store.update((value) => sendCart(value, 'pending'))).toBe(true);
  });
});

describe("a guest's requests", () => {
  test('the request holds the SHA-256 of the claim token, and only the device the token', () => {
    const [{ payload }] = sendCart(TWO_LISTS, '1').outbox;
    expect(payload.claimTokenHash).toBe(createHash('sha256').update('secret-1').digest('hex'));
    expect(JSON.stringify(payload)).not.toContain('secret-1');
    expect(sendAndNumber(TWO_LISTS, '1').guestRequests).toMatchObject([
      { id: '1', number: 'Q-1', claimToken: 'secret-1', lines: [{ quantity: 20 }] },
    ]);
  });

  test('the list is bounded, newest first, and holds no phone from a note', () => {
    let quoteCart = EMPTY_QUOTE_CART;
    for (let index = 0; index <= MAX_CLAIM_COUNT; index += 1)
      quoteCart = sendAndNumber(
        fillCart(quoteCart, [{ ...LINE, note: GUEST.phone }]),
        String(index),
      );
    expect(quoteCart.guestRequests).toHaveLength(MAX_CLAIM_COUNT);
    expect(quoteCart.guestRequests[0].number).toBe(`Q-${MAX_CLAIM_COUNT}`);
    expect(quoteCart.receipts).toHaveLength(1);
    expect(JSON.stringify(quoteCart)).not.toContain(GUEST.phone);
  });

  test('the list survives a sign-in and ends with the sign-out', () => {
    const signedInCart = switchUser(sendAndNumber(TWO_LISTS, '1'), 'customer');
    expect(signedInCart.guestRequests).toHaveLength(1);
    expect(JSON.stringify(switchUser(signedInCart, null))).not.toMatch(/Q-1|secret-1|01000000001/);
  });
});
