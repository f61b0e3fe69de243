import { router } from 'expo-router';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { MAX_GPX_POINT_COUNT } from '@/gpx/gpxLimits';
import { useServices } from '@/services/services';
import { ActionButton } from '@/ui/ActionButton';
import { Callout } from '@/ui/Callout';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { useSheetScrollProps } from '@/ui/Sheet';
import { SheetTitleBar } from '@/ui/SheetTitleBar';
import { formatCount, formatInteger } from '@/units/count';

import { pickImportFile } from '../importStore';
import { setSelected } from '../selection';
import { confirmAndDeleteSpots } from '../spotActions';
import { indexSpots, searchSpots } from '../spotSearch';
import { type Target, useTargets } from '../targets';
import { useSpotExport } from '../useSpotExport';
import { SearchField } from './SearchField';
import { SelectAllRow } from './SelectAllRow';
import { SpotRow } from './SpotRow';
import { type ToolbarButton, ToolbarButtons } from './ToolbarButtons';

function formatSummary(spots: Target[]): string {
  const hiddenCount = spots.filter(({ isHidden }) => isHidden).length;
  const total = formatCount(spots.length, 'spot');
  return hiddenCount > 0 ? `${total} · ${formatInteger(hiddenCount)} hidden` : total;
}

function openNewSpot(): void {
  router.push('/spot-edit');
}

function NoSpotsState(): ReactElement {
  const services = useServices();
  return (
    <EmptyState
      icon="location"
      title="No spots yet"
      message="Press and hold the map to mark a spot, or bring your marks from a chartplotter or another app."
    >
      <ActionButton icon="add" label="Add a spot" onPress={openNewSpot} />
      <ActionButton
        kind="secondary"
        icon="download-outline"
        label="Import a GPX file"
        onPress={() => pickImportFile(services)}
      />
    </EmptyState>
  );
}

export function SpotsSheet(): ReactElement {
  const services = useServices();
  const scrollProps = useSheetScrollProps(0);
  const targets = useTargets();
  const { hasFailed, parts, exportSpots, exportNextPart, dismissParts } = useSpotExport();
  const [query, setQuery] = useState('');
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const deferredQuery = useDeferredValue(query);
  const index = useMemo(() => indexSpots(targets.filter(({ kind }) => kind === 'spot')), [targets]);
  const spots = useMemo(() => index.map(({ spot }) => spot), [index]);
  const matches = useMemo(() => searchSpots(index, deferredQuery), [index, deferredQuery]);
  const selectedSpots = selectedIds ? spots.filter(({ id }) => selectedIds.has(id)) : [];
  const hasSpots = spots.length > 0;

  function selectSpots(ids: string[], isSelected: boolean): void {
    setSelectedIds((current) => setSelected(current ?? new Set(), ids, isSelected));
  }

  async function deleteSelectedSpots(): Promise<void> {
    if (await confirmAndDeleteSpots(services, selectedSpots)) setSelectedIds(null);
  }

  const isDisabled = selectedSpots.length === 0;
  const selectionButtons: ToolbarButton[] = [
    {
      icon: 'trash-outline',
      label: 'Delete',
      color: 'danger',
      isDisabled,
      onPress: deleteSelectedSpots,
    },
    {
      icon: 'share-outline',
      label: 'Export',
      isDisabled,
      onPress: () => exportSpots(selectedSpots),
    },
    { icon: 'checkmark', label: 'Done', onPress: () => setSelectedIds(null) },
  ];
  const listButtons: ToolbarButton[] = [
    { icon: 'download-outline', label: 'Import', onPress: () => pickImportFile(services) },
    { icon: 'share-outline', label: 'Export all', onPress: () => exportSpots(spots) },
    { icon: 'checkmark-circle-outline', label: 'Select', onPress: () => selectSpots([], true) },
  ];

  const toolbar = (
    <>
      <SearchField label="Search spots" query={query} onChange={setQuery} />
      <ToolbarButtons buttons={selectedIds ? selectionButtons : listButtons} />
      {hasFailed && (
        <Callout
          tone="error"
          message="Your spots could not be exported. Free some space on your phone and try again."
        />
      )}
      {parts && (
        <Callout
          message={`To import these spots into Bayturn again, export them in files of ${MAX_GPX_POINT_COUNT}.`}
          action={{
            label: `Export file ${parts.nextPartIndex + 1} of ${parts.partCount}`,
            onPress: () => exportNextPart(parts),
          }}
          onDismiss={dismissParts}
        />
      )}
      {selectedIds && (
        <SelectAllRow
          isChecked={matches.length > 0 && matches.every(({ id }) => selectedIds.has(id))}
          selectedCount={selectedSpots.length}
          totalCount={spots.length}
          onChange={(isChecked) =>
            selectSpots(
              matches.map(({ id }) => id),
              isChecked,
            )
          }
        />
      )}
    </>
  );

  return (
    <>
      <SheetTitleBar
        title="Spots"
        subtitle={hasSpots ? formatSummary(spots) : undefined}
        actions={hasSpots && <IconButton icon="add" label="Add a spot" onPress={openNewSpot} />}
        toolbar={hasSpots && toolbar}
      />
      <FlatList
        {...scrollProps}
        data={matches}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        keyboardDismissMode="on-drag"
        windowSize={7}
        renderItem={({ item, index: rowIndex }) => (
          <SpotRow
            spot={item}
            isFirst={rowIndex === 0}
            isLast={rowIndex === matches.length - 1}
            isSelected={selectedIds?.has(item.id)}
            onSelect={(id, isSelected) => selectSpots([id], isSelected)}
          />
        )}
        ListEmptyComponent={
          hasSpots ? (
            <EmptyState icon="search" title="No matching spots" message="Try fewer letters." />
          ) : (
            <NoSpotsState />
          )
        }
      />
    </>
  );
}
