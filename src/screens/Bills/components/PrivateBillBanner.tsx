import Lock from 'lucide-react-native/icons/lock';
import { Banner, ConfirmDialog } from '@/components';
import type { Space } from '@/domain/money/types';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch } from '@/hooks/useStore';
import { updateBill } from '@/redux/bills/bills';

interface PrivateBillBannerProps {
  billId: string;
  space: Space;
}

export function PrivateBillBanner({ billId, space }: PrivateBillBannerProps) {
  const dispatch = useAppDispatch();
  const dialog = useDisclosure();
  return (
    <>
      <Banner
        tone="neutral"
        icon={Lock}
        title="Only you see this bill"
        message="The others see its payments. Share it so that they can mark it paid too."
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={`Share with ${space.name}?`}
          message="Everyone there will see this bill, and can edit it and mark it paid."
          confirmLabel="Share bill"
          onConfirm={() => dispatch(updateBill(billId, { is_private: false }))}
          onCancel={dialog.close}
        />
      )}
    </>
  );
}
