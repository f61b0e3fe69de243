import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '@/ui/AppText';
import { joinUnits } from '@/ui/joinUnits';

import { formatForSpeech } from '../slackText';

type SpokenTextProps = Omit<ComponentProps<typeof AppText>, 'children'> & { children: string };

/** Text with figures and symbols: units do not wrap, and a screen reader gets words. */
export function SpokenText({ children, ...textProps }: SpokenTextProps): ReactElement {
  return (
    <AppText aria-label={formatForSpeech(children)} {...textProps}>
      {joinUnits(children)}
    </AppText>
  );
}
