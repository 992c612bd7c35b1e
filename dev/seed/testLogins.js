/** Accounts that the seed creates in the Auth emulator. */
export const TEST_PASSWORD = 'marmar-test-1';

export const TEST_LOGINS = {
  customer: {
    uid: 'test-customer',
    role: 'customer',
    email: 'customer@marmar.test',
    password: TEST_PASSWORD,
    name: 'عميل تجريبي',
    phone: '01000000001',
    city: 'القاهرة',
    company: 'شركة مقاولات تجريبية',
  },
  secondCustomer: {
    uid: 'test-customer-2',
    role: 'customer',
    email: 'customer2@marmar.test',
    password: TEST_PASSWORD,
    name: 'عميل تجريبي ثانٍ',
    phone: '01000000002',
  },
  staff: {
    uid: 'test-staff',
    role: 'staff',
    email: 'staff@marmar.test',
    password: TEST_PASSWORD,
    name: 'موظف تجريبي',
    phone: '01000000003',
  },
  admin: {
    uid: 'test-admin',
    role: 'admin',
    email: 'admin@marmar.test',
    password: TEST_PASSWORD,
    name: 'مدير تجريبي',
    phone: '01000000004',
  },
};
