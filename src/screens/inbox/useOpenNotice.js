import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { openSubject } from '../../navigation/openSubject.js';
import { useMarkNoticeReadMutation } from '../../store/api/noticesApi.js';

/** Returns openNotice(notice), which marks it as read and opens what it is about. */
export function useOpenNotice() {
  const navigation = useNavigation();
  const [markNoticeRead] = useMarkNoticeReadMutation();
  return useCallback(
    (notice) => {
      if (!notice.isRead) markNoticeRead(notice.id);
      openSubject(navigation, notice);
    },
    [navigation, markNoticeRead],
  );
}
