import { customerCheckoutSchema } from '@marmar/domain';

const getErrorCode = (neededByDate) =>
  customerCheckoutSchema.safeParse({ contactMethod: 'call', projectCity: 'طنطا', neededByDate })
    .error?.issues[0].message;

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-07T22:30Z') }));

test.each([
  ['', undefined],
  ['2027-01-08', undefined],
  ['2027-01-07', 'needed-by-past'],
  ['2027-02-30', 'needed-by-invalid'],
])('after midnight in Cairo, Checkout gives neededByDate "%s" the error %s', (date, errorCode) => {
  expect(getErrorCode(date)).toBe(errorCode);
});
