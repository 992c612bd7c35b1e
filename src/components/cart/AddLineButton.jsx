/** Adds a line to the current list without leaving the screen. */
import { useState } from 'react';

import { AppButton } from '../ui';
import { AddToQuoteSheet } from './AddToQuoteSheet';

export function AddLineButton(buttonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppButton variant="secondary" icon="add" onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && <AddToQuoteSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
