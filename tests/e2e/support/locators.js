/** Locators by role and exact name. `scope` is a page or a locator. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getCheckbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
export const getCards = (scope) => scope.getByRole('article');
export const getTextbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const clickButton = (scope, name) => getButton(scope, name).click();
