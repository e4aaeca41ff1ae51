import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { ROUTES } from '../../navigation/routes.js';
import { useGetInboxStatusQuery } from '../../store/api/noticesApi.js';
import { createThemedStyles } from '../../theme/theme.js';

export function InboxButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasUnread = useGetInboxStatusQuery().data?.hasUnread;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={hasUnread ? 'Inbox, unread notifications' : 'Inbox'}
        onPress={() => navigation.navigate(ROUTES.inbox)}
      />
      {hasUnread && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.canvas,
    backgroundColor: colors.lossGraphic,
    pointerEvents: 'none',
  },
}));
