import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ToneName } from '@/theme';
import type { IconComponent } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  tone?: ToneName;
  run(): void;
}

/** A menu that closes when an action is chosen. A `false` entry is left out. */
export function ActionSheet({
  actions,
  banner,
  ...sheet
}: Pick<SheetProps, 'title' | 'message' | 'onClose'> & {
  actions: (SheetAction | false)[];
  banner?: ReactNode;
}) {
  return (
    <Sheet {...sheet}>
      {banner}
      <View>
        {actions
          .filter(action => action !== false)
          .map(({ title, subtitle, icon, tone = 'neutral', run }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={subtitle}
              leading={<IconTile icon={icon} tone={tone} size={40} />}
              onPress={() => {
                sheet.onClose();
                run();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
