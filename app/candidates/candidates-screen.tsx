import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AccessBlocked } from '@/components/access/access-blocked';
import { useApp } from '@/components/app-context';
import { CandidateGrid } from '@/components/candidates/candidate-grid';
import type { Choice } from '@/components/candidates/choices';
import { FILTERS, useFilterSummary } from '@/components/candidates/filters';
import { SelectionChoices, SelectionCount } from '@/components/candidates/selection-controls';
import { useCandidateActions } from '@/components/candidates/use-candidate-actions';
import { useCandidates } from '@/components/candidates/use-candidates';
import { useMidnightScan } from '@/components/candidates/use-midnight-scan';
import { useVisit } from '@/components/candidates/use-visit';
import { TabPage } from '@/components/shell/tab-page';
import { Chips, IconButton, PillButton, SelectButton, useSelection } from '@/components/ui';
import type { CandidateFilter } from '@/domain/candidates';
import { isGranted } from '@/native/photo-library';

export function CandidatesScreen() {
  const { importer, library } = useApp();
  const hasAccess = useStore(library, state => isGranted(state.access));
  const [filter, setFilter] = useState<CandidateFilter>('toReview');
  const shots = useCandidates(filter);
  const summary = useFilterSummary(filter, shots.length);
  const selection = useSelection();
  const { ids: selectedIds, select, toggle, end: endSelecting } = selection;
  const actions = useCandidateActions({ select, toggle });

  useVisit();
  useMidnightScan();
  useEffect(() => (filter === 'sliced' ? importer.watchSliced() : undefined), [filter, importer]);

  // Nothing is left to select.
  if (selectedIds && shots.length === 0) endSelecting();

  if (!hasAccess) {
    return (
      <TabPage title="Candidates" subtitle="Your recent screenshots">
        <AccessBlocked message="Allow it, and your screenshots show up here by themselves. They never leave your phone.">
          <PillButton look="outline" title="Add image" onPress={actions.addImage} />
        </AccessBlocked>
      </TabPage>
    );
  }

  // One that left the list since it was ticked is no longer part of the selection.
  const selected = selectedIds && shots.filter(shot => selectedIds.has(shot.assetId));

  function applyToSelected(decision: Choice['value']) {
    actions.apply(selected ?? [], decision);
    endSelecting();
  }

  const headerButtons = (
    <>
      {shots.length > 0 && <SelectButton selection={selection} />}
      {!selected && <IconButton icon="add" label="Add image" onPress={actions.addImage} />}
    </>
  );
  const footer = selected && (
    <SelectionChoices filter={filter} disabled={selected.length === 0} onChoose={applyToSelected} />
  );

  return (
    <TabPage title="Candidates" subtitle={summary} actions={headerButtons} footer={footer}>
      <View className="px-4">
        {selected ? (
          <SelectionCount
            selected={selected}
            total={shots.length}
            onPreview={actions.openMenu}
            onToggleAll={() => toggle(shots.map(shot => shot.assetId))}
          />
        ) : (
          <Chips label="Filter" options={FILTERS} value={filter} onChange={setFilter} />
        )}
      </View>
      <CandidateGrid
        key={filter}
        filter={filter}
        shots={shots}
        selectedIds={selectedIds}
        actions={actions}
      />
    </TabPage>
  );
}
