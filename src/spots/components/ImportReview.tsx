import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import type { GpxWaypoint } from '@/gpx/gpxWriter';
import { NO_CURRENT_DATA_MESSAGE } from '@/prediction/predictionPoint';
import { useServices } from '@/services/services';
import { ActionButton } from '@/ui/ActionButton';
import { Callout } from '@/ui/Callout';
import { playSuccessHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { useSheetScrollProps } from '@/ui/Sheet';
import { SheetTitleBar, type SheetTitleBarProps } from '@/ui/SheetTitleBar';
import { GUTTER } from '@/ui/theme';
import { formatCount, formatInteger } from '@/units/count';

import { findBayAt } from '../findBayAt';
import type { ImportCandidate } from '../importCandidates';
import { setSelected } from '../selection';
import { importSpots, SPOT_LIMIT_MESSAGE } from '../spotActions';
import { MAX_SPOT_COUNT, spotsRecord } from '../spotStore';
import { CheckboxIcon } from './CheckboxIcon';
import { type PointBadge, PointRow } from './PointRow';
import { SelectAllRow } from './SelectAllRow';

interface ImportReviewProps extends Pick<SheetTitleBarProps, 'title' | 'subtitle'> {
  candidates: ImportCandidate[];
  onImported(waypoints: GpxWaypoint[]): void;
  /** Shown while `candidates` is empty. */
  children: ReactNode;
}

function getBadges({ name, position, flag }: ImportCandidate): PointBadge[] {
  switch (flag?.type) {
    case 'invalidPosition':
      return [{ label: 'Invalid position in the file', color: 'danger' }];
    case 'outsideBays':
      return [{ label: 'Outside the bays', color: 'warning' }];
    case 'alreadySaved':
      return [
        { label: flag.otherName === name ? 'Already saved' : `Already saved as ${flag.otherName}` },
      ];
    case 'repeatedInFile':
      return [{ label: `Same position as ${flag.otherName}` }];
    case undefined:
      return position && findBayAt(position)
        ? []
        : [{ label: NO_CURRENT_DATA_MESSAGE, color: 'warning' }];
  }
}

function formatLimitRefusal(): string {
  const freeCount = Math.max(0, MAX_SPOT_COUNT - spotsRecord.state.value.length);
  return `Nothing was imported. There is room for ${formatInteger(freeCount)} more. ${SPOT_LIMIT_MESSAGE}`;
}

function selectUnflagged(candidates: ImportCandidate[]): ReadonlySet<ImportCandidate> {
  return new Set(candidates.filter(({ flag }) => !flag));
}

/**
 * One list serves every step of an import. Android's sheet finds its scroll view only when the
 * sheet is laid out, and a downward drag on a later one would close the sheet.
 */
export function ImportReview({
  candidates,
  onImported,
  children,
  ...titleBarProps
}: ImportReviewProps): ReactElement {
  const services = useServices();
  const scrollProps = useSheetScrollProps(0);
  const [selection, setSelection] = useState(() => selectUnflagged(candidates));
  const [isSaving, setIsSaving] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [previousCandidates, setPreviousCandidates] = useState(candidates);
  if (candidates !== previousCandidates) {
    setPreviousCandidates(candidates);
    setSelection(selectUnflagged(candidates));
    setRefusal(null);
  }
  const validCandidates = candidates.filter(({ position }) => position);

  function selectCandidates(changed: ImportCandidate[], isSelected: boolean): void {
    setSelection((current) => setSelected(current, changed, isSelected));
    setRefusal(null);
  }

  async function handleImport(): Promise<void> {
    const waypoints = candidates
      .filter((candidate) => selection.has(candidate))
      .flatMap(({ name, position }) => (position ? [{ name, ...position }] : []));
    setIsSaving(true);
    const result = await importSpots(services, waypoints);
    setIsSaving(false);
    setRefusal(result === 'overLimit' ? formatLimitRefusal() : null);
    if (result !== 'saved') return;
    playSuccessHaptic();
    onImported(waypoints);
  }

  function renderRow(candidate: ImportCandidate, index: number): ReactElement {
    const { name, position } = candidate;
    const isChecked = selection.has(candidate);
    return (
      <PointRow
        role="checkbox"
        aria-checked={isChecked}
        aria-disabled={!position}
        name={name}
        position={position}
        badges={getBadges(candidate)}
        leading={
          position ? (
            <CheckboxIcon isChecked={isChecked} />
          ) : (
            <Icon name="alert-circle" size={26} color="danger" />
          )
        }
        isFirst={index === 0}
        isLast={index === candidates.length - 1}
        onPress={position ? () => selectCandidates([candidate], !isChecked) : undefined}
      />
    );
  }

  const toolbar = (
    <>
      <ActionButton
        label={selection.size > 0 ? `Import ${formatCount(selection.size, 'spot')}` : 'Import'}
        isDisabled={selection.size === 0}
        isBusy={isSaving}
        onPress={handleImport}
      />
      {refusal && <Callout tone="error" message={refusal} />}
      <SelectAllRow
        isChecked={selection.size === validCandidates.length}
        selectedCount={selection.size}
        totalCount={candidates.length}
        onChange={(isChecked) => selectCandidates(validCandidates, isChecked)}
      />
    </>
  );

  return (
    <>
      <SheetTitleBar {...titleBarProps} toolbar={candidates.length > 0 && toolbar} />
      <FlatList
        {...scrollProps}
        data={candidates}
        extraData={selection}
        windowSize={7}
        renderItem={({ item, index }) => renderRow(item, index)}
        ListEmptyComponent={<View style={{ gap: GUTTER }}>{children}</View>}
      />
    </>
  );
}
