import Download from 'lucide-react-native/icons/download';
import { ActivityIndicator } from 'react-native';
import { Icon, ListRow, showToast } from '@/components';
import { useToday } from '@/hooks/useNow';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { sendQueuedWrites } from '@/redux/sync/sendQueuedWrites';
import { buildRequest } from '@/services/api/requests';
import { useTheme } from '@/theme';

export function DataDownloadRow() {
  const { api, platform } = useServices();
  const dispatch = useAppDispatch();
  const { tones } = useTheme();
  const today = useToday();
  const download = useRequest(async () => {
    try {
      await dispatch(sendQueuedWrites());
      await platform.shareSheet.shareFile({
        url: api.baseUrl + buildRequest('get', '/account/data', {}).url,
        headers: { Authorization: `Bearer ${api.token}` },
        fileName: `belfry-data-${today}.zip`,
        mimeType: 'application/zip',
      });
    } catch {
      showToast(
        'The download failed. Check your connection, or try again later.',
      );
    }
  });
  return (
    <ListRow
      title="Download my data"
      subtitle={
        download.isRunning
          ? 'Getting it ready…'
          : 'Your records and photos in a ZIP file'
      }
      leading={<Icon icon={Download} />}
      trailing={
        download.isRunning && (
          <ActivityIndicator aria-hidden color={tones.accent.strong} />
        )
      }
      onPress={() => download.run()}
    />
  );
}
