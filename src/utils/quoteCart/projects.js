/** Creating, naming, selecting and deleting the lists of `quoteCart`, which users call projects. */
import { DomainError, MAX_LIST_COUNT } from '@marmar/domain';

import { strings } from '../../i18n';
import { isListEmpty, updateList } from './lists';

/** A list without a name of its own has the one typed at its Checkout, if any. */
export const getListName = ({ name, checkout }) => name ?? checkout?.values.projectName?.trim();

export const formatListName = (list) => getListName(list) || strings.projects.unnamed;

export const selectList = (quoteCart, listId) => ({ ...quoteCart, cartListId: listId });

/** The new `name` also replaces the project name typed at Checkout. */
export const renameList = (quoteCart, listId, name) =>
  updateList(quoteCart, listId, ({ checkout }) => ({
    name,
    checkout: checkout && { ...checkout, values: { ...checkout.values, projectName: name } },
  }));

const isBeingSent = ({ outbox }, listId) =>
  outbox.some((submission) => submission.listId === listId);

/** Makes a new list the cart. An unused list without a name takes `name` instead. */
export function createList(quoteCart, { id, name }) {
  const { lists } = quoteCart;
  const unusedList = lists.find(
    (list) => !getListName(list) && isListEmpty(list) && !isBeingSent(quoteCart, list.id),
  );
  if (unusedList) {
    const receipts = quoteCart.receipts.filter(({ listId }) => listId !== unusedList.id);
    return selectList(renameList({ ...quoteCart, receipts }, unusedList.id, name), unusedList.id);
  }
  if (lists.length >= MAX_LIST_COUNT)
    throw new DomainError('list-count-limit', `lists already has the maximum of ${MAX_LIST_COUNT}`);
  return selectList({ ...quoteCart, lists: [...lists, { id, name, lines: [] }] }, id);
}

/** Throws while the list is being sent, since a refusal returns its lines. The last one is emptied. */
export function deleteList(quoteCart, listId) {
  if (isBeingSent(quoteCart, listId))
    throw new DomainError('list-being-sent', `list ${listId} has an unsettled submission`);
  const otherLists = quoteCart.lists.filter(({ id }) => id !== listId);
  const lists = otherLists.length > 0 ? otherLists : [{ id: listId, lines: [] }];
  return {
    ...quoteCart,
    lists,
    cartListId: quoteCart.cartListId === listId ? lists[0].id : quoteCart.cartListId,
    receipts: quoteCart.receipts.filter((receipt) => receipt.listId !== listId),
  };
}
