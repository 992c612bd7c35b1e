/** The cart's header action: a new project at first, and then the current one, which opens them all. */
import { useState } from 'react';

import { useCartList, useQuoteCart } from '../../context/QuoteCartContext';
import { useIsSingleColumn } from '../../hooks/layout/useIsSingleColumn';
import { strings } from '../../i18n';
import { formatListName } from '../../utils/quoteCart/projects';
import { AppButton, Chip, Column } from '../ui';
import { ProjectNameSheet } from './ProjectNameSheet';
import { ProjectsSheet } from './ProjectsSheet';

export function ProjectSwitcher() {
  const hasProjects = useQuoteCart(({ lists }) => lists.some((list) => list.name));
  const name = useCartList(formatListName);
  const isSingleColumn = useIsSingleColumn();
  const [sheet, setSheet] = useState(null);
  const openProjects = () => setSheet({ type: 'projects' });
  const openNameForm = (list) => setSheet({ type: 'name', list });
  const closeSheet = () => setSheet(null);

  return (
    <Column style={{ maxWidth: isSingleColumn ? '100%' : '45%' }}>
      {hasProjects ? (
        <Chip
          endIcon="chevron-down"
          label={name}
          aria-label={strings.projects.current(name)}
          onPress={openProjects}
        />
      ) : (
        <AppButton
          variant="text"
          isCompact
          icon="add"
          label={strings.projects.create}
          onPress={openNameForm}
        />
      )}
      {sheet?.type === 'projects' && (
        <ProjectsSheet onCreate={openNameForm} onRename={openNameForm} onClose={closeSheet} />
      )}
      {sheet?.type === 'name' && (
        <ProjectNameSheet list={sheet.list} onClose={sheet.list ? openProjects : closeSheet} />
      )}
    </Column>
  );
}
