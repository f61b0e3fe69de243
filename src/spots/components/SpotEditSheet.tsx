import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/ui/ActionButton';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/Sheet';

import { createEditSession } from '../editSession';
import { SpotForm } from './SpotForm';

function SessionContent({ parameters }: { parameters: Record<string, unknown> }): ReactElement {
  const [session] = useState(() => createEditSession(parameters));
  if (session) return <SpotForm session={session} />;
  return (
    <Sheet title="Edit spot">
      <EmptyState
        icon="location-outline"
        title="Spot not found"
        message="It may have been deleted."
      >
        <ActionButton label="See your spots" onPress={() => router.replace('/spots')} />
      </EmptyState>
    </Sheet>
  );
}

export function SpotEditSheet(): ReactElement {
  const parameters = useLocalSearchParams();
  // A link can change the parameters of the open sheet.
  return <SessionContent key={String(parameters.id)} parameters={parameters} />;
}
