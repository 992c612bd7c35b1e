/** Locators of the catalog screens. `scope` is a page or a locator. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getCheckbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
export const getCards = (scope) => scope.getByRole('article');
