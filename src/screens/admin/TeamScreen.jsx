import { useState } from 'react';

import { CreateButton } from '../../components/admin/editing/CreateButton';
import { SettingsScreen } from '../../components/admin/editing/SettingsScreen';
import { AddMemberSheet } from '../../components/admin/team/AddMemberSheet';
import { MemberCard } from '../../components/admin/team/MemberCard';
import { MemberSheet } from '../../components/admin/team/MemberSheet';
import { AsyncContent, ErrorNotice } from '../../components/ui';
import { useInvitedIds } from '../../hooks/dashboard/useInvitedIds';
import { useStaffProfiles } from '../../hooks/dashboard/useStaffProfiles';
import { strings } from '../../i18n';

export function TeamScreen() {
  const resource = useStaffProfiles();
  const invitedIds = useInvitedIds(resource.data);
  const members = (resource.data ?? []).map((member) => ({
    ...member,
    isInvited: invitedIds.data?.includes(member.id),
  }));
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState(null);
  const selectedMember = members.find((member) => member.id === selectedId);
  return (
    <SettingsScreen
      title={strings.dashboard.team}
      headerEnd={<CreateButton label={strings.team.add} onPress={() => setIsAdding(true)} />}
    >
      <ErrorNotice
        error={invitedIds.error}
        action={{ label: strings.common.retry, onPress: invitedIds.retry }}
      />
      <AsyncContent resource={resource}>
        {() =>
          members.map((member) => (
            <MemberCard key={member.id} member={member} onPress={() => setSelectedId(member.id)} />
          ))
        }
      </AsyncContent>
      {isAdding && <AddMemberSheet members={members} onClose={() => setIsAdding(false)} />}
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedId(null)} />
      )}
    </SettingsScreen>
  );
}
