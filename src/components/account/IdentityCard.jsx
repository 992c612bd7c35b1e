/** Who is signed in, or a guest's invitation to sign in. */
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { strings } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { isolateLtr } from '../../i18n/numbers';
import {
  AppButton,
  AppIcon,
  AppText,
  Caption,
  Card,
  Column,
  RoundButton,
  Row,
  SkeletonList,
  Tag,
} from '../ui';

function Avatar({ name }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.avatar} aria-hidden>
      {name ? (
        <AppText variant="title" color="primary" isVerbatim maxFontSizeMultiplier={1}>
          {[...name][0]}
        </AppText>
      ) : (
        <AppIcon name="person-outline" size={26} color="primary" />
      )}
    </View>
  );
}

function ContactDetail({ icon, text }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Row style={styles.shrinking}>
      <AppIcon name={icon} size={16} color="muted" />
      <Caption numberOfLines={1} style={styles.shrinking}>
        {isolateLtr(text)}
      </Caption>
    </Row>
  );
}

function GuestCard() {
  const styles = useThemedStyles(createStyles);
  const router = useRouter();
  const openRoute = (pathname) => router.navigate({ pathname, params: { returnTo: '/profile' } });
  return (
    <Card>
      <Column gap="md">
        <Row gap="gutter">
          <Avatar />
          <Column isFlexible>
            <AppText variant="heading">{strings.account.registerHeadline}</AppText>
            <Caption>{strings.account.registerHint}</Caption>
          </Column>
        </Row>
        <Row isWrapping>
          <AppButton
            label={strings.common.signIn}
            onPress={() => openRoute('/account/sign-in')}
            style={styles.button}
          />
          <AppButton
            variant="secondary"
            label={strings.common.register}
            onPress={() => openRoute('/account/register')}
            style={styles.button}
          />
        </Row>
      </Column>
    </Card>
  );
}

export function IdentityCard() {
  const router = useRouter();
  const styles = useThemedStyles(createStyles);
  const { user, profile, role, isStaff, isUserLoading } = useAccount();
  if (!user) return isUserLoading ? <SkeletonList rowCount={1} rowHeight={120} /> : <GuestCard />;

  const { name, phone, company, city } = profile ?? {};
  const affiliation = joinDetails([company, city]);
  return (
    <Card>
      <Row gap="gutter">
        <Avatar name={name} />
        <Column isFlexible>
          {isStaff && <Tag label={strings.profile.roles[role]} style={styles.role} />}
          <AppText variant="heading" isVerbatim>
            {name ?? strings.account.signInHeadline}
          </AppText>
          <Caption isVerbatim>{affiliation}</Caption>
        </Column>
        <RoundButton
          icon="create-outline"
          color="primary"
          label={strings.account.editTitle}
          onPress={() => router.navigate('/account/edit')}
        />
      </Row>
      <Row isWrapping style={styles.contacts}>
        {Boolean(phone) && <ContactDetail icon="call-outline" text={phone} />}
        <ContactDetail icon="mail-outline" text={user.email} />
      </Row>
    </Card>
  );
}

const AVATAR_WIDTH = 56;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    avatar: {
      width: AVATAR_WIDTH,
      height: 68,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.xs,
      borderTopLeftRadius: AVATAR_WIDTH / 2,
      borderTopRightRadius: AVATAR_WIDTH / 2,
      backgroundColor: colors.tint,
    },
    contacts: {
      columnGap: spacing.md,
      marginTop: spacing.xs,
      paddingTop: spacing.gutter,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    button: { flexGrow: 1 },
    shrinking: { flexShrink: 1 },
    role: { alignSelf: 'flex-start' },
  });
