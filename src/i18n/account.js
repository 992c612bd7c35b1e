export const account = {
  password: 'كلمة المرور',
};

export const accountErrors = {
  'password-required': 'أدخل كلمة المرور',
  'invalid-credential': 'البريد الإلكتروني أو كلمة المرور غير صحيحة.',
};
