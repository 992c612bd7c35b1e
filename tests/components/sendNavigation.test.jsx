/** Seeded runs that interleave navigation and new lines with Send and the server's replies. */
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import * as fc from 'fast-check';

import sampleCatalog from '../../dev/sample-catalog/catalog.json';
import { CART_LINES, createCartStorage } from './support/cartStorage';
import { pressControl, typeText } from './support/interactions';
import { renderApp } from './support/renderApp';

const navigateTo = (path) => act(async () => router.navigate(path));
const findPendingRequest = ({ requests }) => requests.find(({ result }) => !result);

async function settleRequest(model, result) {
  const request = findPendingRequest(model);
  request.result = result;
  if (result.errorCode) model.cartNames.unshift(...request.names);
  await act(async () => model.resultListeners.get(request.id)(result));
}

/** Each action drives the app, and updates `model` to the expected state. */
const ACTIONS = {
  goBack: () => act(async () => router.canGoBack() && router.back()),
  openCart: () => act(async () => router.dismissTo('/cart')),
  openCheckout: () => navigateTo('/checkout'),
  // As a browser's history does.
  openConfirmation: () => navigateTo('/checkout/success'),
  numberRequest: (model) => settleRequest(model, { number: `Q-00000${model.requests.length}` }),
  refuseRequest: (model) => settleRequest(model, { errorCode: 'rate-limited' }),
  async addLine(model) {
    const product = model.unusedProducts.shift();
    await navigateTo(`/product/${product.id}`);
    await pressControl('أضف إلى طلب السعر');
    await typeText('الكمية', '12');
    await pressControl('أضف إلى السلة');
    model.cartNames.push(product.nameAr);
  },
  async sendCart(model) {
    await navigateTo('/checkout');
    await typeText('الاسم', 'عميل تجريبي');
    await typeText('رقم الهاتف', '01000000001');
    await typeText(/^المدينة/, 'طنطا');
    await pressControl('إرسال الطلب');
    expect(findPendingRequest(model).names).toEqual(model.cartNames.splice(0));
  },
};

function renderWithModel() {
  const model = {
    cartNames: [CART_LINES[0].productName],
    unusedProducts: sampleCatalog.products.slice(1),
    requests: [],
    resultListeners: new Map(),
  };
  renderApp('/cart', {
    storage: createCartStorage(CART_LINES.slice(0, 1)),
    submissionApi: {
      createRequestId: () => `request-${model.requests.length}`,
      createClaimToken: () => 'claim-token',
      createRequest: async (id, { items }) =>
        model.requests.push({ id, names: items.map((line) => line.productName) }),
      watchResult(id, onData) {
        model.resultListeners.set(id, onData);
        return () => model.resultListeners.delete(id);
      },
    },
  });
  return model;
}

function readScreenState() {
  return {
    pathname: screen.getPathname(),
    hasForm: Boolean(screen.queryByLabelText('رقم الهاتف')),
    editableCount: screen.queryAllByLabelText(/^حذف /).length,
    sendingCount: screen.queryAllByText('قيد الإرسال').length,
    numbers: screen.queryAllByText(/Q-\d/).map(({ children }) => /Q-\d+/.exec(children)[0]),
  };
}

function expectScreenToMatch(model) {
  const state = readScreenState();
  const pendingRequest = findPendingRequest(model);
  const isCart = state.pathname === '/cart';
  expect(state).toEqual({
    pathname: state.pathname,
    hasForm: state.pathname === '/checkout' && !pendingRequest && model.cartNames.length > 0,
    editableCount: isCart ? model.cartNames.length : 0,
    sendingCount: isCart && pendingRequest ? pendingRequest.names.length : 0,
    // An earlier request's number would read as the confirmation of the last Send.
    numbers: state.numbers.map(() => model.requests.at(-1).result?.number),
  });
}

/** Returns the action names of one Send, followed by its reply and the interruptions in any order. */
function generateRound(replyName, seed) {
  const names = [replyName, 'addLine', 'goBack', 'openCart', 'openCheckout', 'openConfirmation'];
  const permutations = fc.shuffledSubarray(names, { minLength: names.length });
  return ['sendCart', ...fc.sample(permutations, { seed, numRuns: 1 })[0]];
}

test.each([
  [['numberRequest', 'numberRequest'], 10],
  [['numberRequest', 'refuseRequest'], 20],
  [['refuseRequest', 'numberRequest'], 30],
])('every screen shows what was and was not sent with %j and seed %d', async (replyNames, seed) => {
  const model = renderWithModel();
  await screen.findByRole('button', { name: 'إتمام الطلب' });
  const actionNames = replyNames.flatMap((name, index) => generateRound(name, seed + index));
  for (const name of [...actionNames, 'openCheckout', 'openCart']) {
    await ACTIONS[name](model);
    expectScreenToMatch(model);
  }
  expect(model.requests).toHaveLength(replyNames.length);
});
