import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../context/AccountContext';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { strings } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { isolateLtr } from '../../../i18n/numbers';
import { AppIcon, AppText, Caption, Card, Column, Row, Tag } from '../../ui';

export function MemberCard({ member, onPress }) {
  const styles = useThemedStyles(createStyles);
  const isSelf = useAccount().user?.uid === member.id;
  const isAdmin = member.role === 'admin';
  const roleName = strings.team.roles[member.role];
  const labels = [member.name, roleName, member.isInvited && strings.team.invitationPending];
  return (
    <Card aria-label={labels.filter(Boolean).join('، ')} onPress={onPress}>
      <Row gap="gutter">
        <View style={styles.avatar}>
          <AppIcon name={isAdmin ? 'shield-checkmark-outline' : 'person-outline'} color="primary" />
        </View>
        <Column isFlexible>
          <Row isWrapping justify="space-between" style={{ rowGap: 0 }}>
            <AppText variant="strong" isVerbatim style={styles.name}>
              {member.name}
            </AppText>
            <Tag
              tone={isAdmin ? 'primary' : 'muted'}
              label={joinDetails([roleName, isSelf && strings.team.you])}
            />
          </Row>
          <Caption isVerbatim>{isolateLtr(member.email)}</Caption>
          {member.isInvited && (
            <Tag tone="warning" label={strings.team.invitationPending} style={styles.invitation} />
          )}
        </Column>
      </Row>
    </Card>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    avatar: {
      width: sizes.touchTarget,
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.tint,
    },
    name: { flexShrink: 1 },
    invitation: { alignSelf: 'flex-start', marginTop: spacing.xs },
  });
