import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/Badge.js';
import { Icon } from '../../components/Icon.js';
import { Card, Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetProfileQuery } from '../../store/api/sessionApi.js';
import { selectSessionUser } from '../../store/sessionSlice.js';
import { createThemedStyles } from '../../theme/theme.js';

const AVATAR_SIZE = 52;

function getInitials(name) {
  const [firstInitial, ...otherInitials] = name.split(' ').map((word) => [...word][0]);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

export function ProfileHeader() {
  const styles = useStyles();
  const navigation = useNavigation();
  const sessionUser = useSelector(selectSessionUser);
  const { data: profile = sessionUser } = useGetProfileQuery();
  if (!profile) return null;
  const { legalName, email, kycState } = profile;

  return (
    <Touchable
      aria-label={`Profile: ${legalName ?? email}`}
      onPress={() => navigation.navigate(ROUTES.profile)}
    >
      <Card>
        <Row gap={12}>
          <View style={styles.avatar}>
            <Text variant="title" color="onAccentGraphic" allowFontScaling={false}>
              {getInitials(legalName ?? email)}
            </Text>
          </View>
          <Column fill gap={2}>
            <Row gap={6} wrap>
              <Text variant="heading">{legalName ?? 'Your profile'}</Text>
              {kycState === 'approved' && <Badge tone="success" label="Verified" />}
            </Row>
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {email}
            </Text>
          </Column>
          <Icon name="chevron-right" color="secondary" />
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentGraphic,
  },
}));
