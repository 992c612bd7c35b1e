import { getRefusalCode, setUpWorkflow } from './setUpWorkflow.js';

const { backend, createRequest, readRequest, readInternal, changeStatus } = setUpWorkflow();

const closeAsWon = (request, amount) =>
  changeStatus(request, 'closed', { saleOutcome: { result: 'won', amount } });

test.each([
  ['no offer', '2026-05-01', []],
  ['a withdrawn offer', '2026-05-02', ['offer_sent', 'contacted']],
])(
  'a sale with %s needs its amount, which the report counts',
  async (condition, date, statuses) => {
    const request = await createRequest({ now: new Date(`${date}T10:00Z`) });
    for (const status of statuses) await changeStatus(request, status);
    expect(await getRefusalCode(closeAsWon(request))).toBe('sale-amount-required');
    expect(await getRefusalCode(closeAsWon(request, 0))).toBe('sale-amount-range');
    await closeAsWon(request, '٣٨٬٠٠٠٫٥');
    expect(await backend.readDocument(`dailyStats/${date}`)).toMatchObject({
      wonCount: 1,
      wonPiastres: 3_800_050,
    });
  },
);

test("a sale's amount is the current offer's total, whatever the client sent", async () => {
  const request = await createRequest();
  await changeStatus(request, 'offer_sent');
  await closeAsWon(request, 1);
  expect((await readInternal(request)).saleOutcome).toEqual({ result: 'won', amount: 45_000 });
  expect((await readRequest(request)).isSold).toBe(true);
});
