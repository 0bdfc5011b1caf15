import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ComponentType } from 'react';
import { getSourceRoute } from '@/components/reminders/sourceRoute';
import { useAppSelector } from '@/hooks/useStore';
import { reminderSelectors } from '@/redux/reminders/reminders';

/** Replaces `ReminderScreen` with the alert's or the event's screen if its reminder is managed. */
export function withSourceRedirect<
  Props extends { route: { params: { reminderId: string } } },
>(ReminderScreen: ComponentType<Props>): ComponentType<Props> {
  return function SourceRedirect(props) {
    const navigation = useNavigation();
    const reminder = useAppSelector(state =>
      reminderSelectors.selectById(state, props.route.params.reminderId),
    );
    const sourceRoute = useMemo(
      () => reminder && getSourceRoute(reminder),
      [reminder],
    );
    useEffect(() => {
      if (sourceRoute) {
        const [name, params] = sourceRoute;
        navigation.dispatch(StackActions.replace(name, params));
      }
    }, [navigation, sourceRoute]);
    return sourceRoute ? null : <ReminderScreen {...props} />;
  };
}
