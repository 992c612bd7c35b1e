import { createDraftLine, findLine, mapLineFields, omitRequestedNote } from '@marmar/domain';
import isEqual from 'fast-deep-equal';

import {
  changeLine,
  createStoneLines,
  linkAlternative,
  removeDraftLine,
} from '../../utils/offer/draftLines';
import { useAsyncAction } from '../useAsyncAction';

function findNearestThickness({ thicknessesMm }, thicknessMm) {
  const getDistance = (candidate) => Math.abs(candidate - thicknessMm);
  return thicknessesMm.reduce((nearest, candidate) =>
    getDistance(candidate) < getDistance(nearest) ? candidate : nearest,
  );
}

/** Every field of a line, with undefined for an absent one. */
const pickLineFields = (line) => ({
  ...mapLineFields((field, name) => line[name]),
  productName: line.productName,
});

/**
 * The edits of one stone line, each followed by `onDone`. `line` is as it was when its options
 * opened, so that an edit keeps what a colleague has changed in its other fields since.
 */
export function useStoneLineActions({ editor, line, requestedLine, onDone }) {
  const { run, error } = useAsyncAction(async (applyEdit) => {
    await applyEdit();
    onDone();
  });
  const { lines: draftLines } = editor.getDraft();

  const createStoneFields = (product) => ({
    productId: product.id,
    productName: product.nameAr,
    thicknessMm: line.thicknessMm && findNearestThickness(product, line.thicknessMm),
  });

  const repriceLine = (changes, addedLines = []) =>
    editor.editStones([{ ...line, ...changes }, ...addedLines], (lines) =>
      findLine(lines, line.id) ? [...changeLine(lines, line.id, changes), ...addedLines] : lines,
    );

  /** Rejects on failure, which the line form shows. */
  async function saveForm(formLine) {
    const [editedLine, ...alternatives] = createStoneLines(formLine, line.id);
    const changedEntries = Object.entries(
      pickLineFields(omitRequestedNote(editedLine, requestedLine)),
    ).filter(([name, value]) => !isEqual(value, line[name]));
    const addedLines = alternatives.map((alternative) => linkAlternative(alternative, line));
    await repriceLine(Object.fromEntries(changedEntries), addedLines);
    onDone();
  }

  function addAlternative(product) {
    const [alternative] = createStoneLines({
      ...line,
      ...createStoneFields(product),
      note: undefined,
    });
    return editor.addStones([linkAlternative(alternative, line)]);
  }

  const restoreLine = () =>
    repriceLine({
      ...pickLineFields(createDraftLine(requestedLine)),
      kind: 'item',
      note: undefined,
      unitPrice: '',
    });

  return {
    error,
    hasAlternatives: draftLines.some(({ baseLineId }) => baseLineId === line.id),
    baseCandidates: draftLines.filter(
      ({ id, kind, baseLineId, isOptional }) =>
        id !== line.id && kind !== 'service' && !baseLineId && !isOptional,
    ),
    saveForm,
    applyChanges: (changes) =>
      run(() => editor.editLines((lines) => changeLine(lines, line.id, changes))),
    setThickness: (thicknessMm) => run(() => repriceLine({ thicknessMm })),
    substituteStone: (product) =>
      run(() => repriceLine({ kind: 'item', ...createStoneFields(product) })),
    addAlternative: (product) => run(() => addAlternative(product)),
    restoreLine: () => run(restoreLine),
    removeLine: () => run(() => editor.editLines((lines) => removeDraftLine(lines, line.id))),
  };
}
