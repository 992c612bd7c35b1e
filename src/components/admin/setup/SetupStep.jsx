import { useRouter } from 'expo-router';

import { useAccount } from '../../../context/AccountContext';
import { strings } from '../../../i18n';
import { MenuRow, Tag } from '../../ui';

export function SetupStep({ href, isDone = false, isAdminOnly = false, ...rowProps }) {
  const router = useRouter();
  const isLocked = useAccount().role !== 'admin' && isAdminOnly;
  return (
    <MenuRow onPress={href && !isLocked ? () => router.push(href) : undefined} {...rowProps}>
      {isDone && <Tag tone="success" label={strings.setupGuide.done} />}
      {!isDone && isLocked && <Tag tone="muted" label={strings.setupGuide.adminOnly} />}
    </MenuRow>
  );
}
