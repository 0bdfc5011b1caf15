import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useWindowDimensions } from 'react-native';
import { Banner, FieldError } from '@/components';
import type { SplitProblem } from '@/forms/money/splitForm';
import { joinDetails } from '@/text/phrases';

/** On a shorter screen a pinned banner and the keyboard would hide the fields. */
const MIN_HEIGHT_FOR_BANNER = 700;

export function ProblemNotice({ title, message }: SplitProblem) {
  return useWindowDimensions().height < MIN_HEIGHT_FOR_BANNER ? (
    <FieldError message={joinDetails(title, message)} />
  ) : (
    <Banner tone="danger" icon={CircleAlert} title={title} message={message} />
  );
}
