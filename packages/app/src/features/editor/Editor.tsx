import type { Dossier, Subject } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';
import type { MarketView } from '../../market/hooks';

import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { FormProvider } from 'react-hook-form';

import { latestRevision } from '@foreword/domain/dossier';
import { FreshnessBanner } from '../../market/parts/states';
import { strings } from '../../strings';
import { Callout } from '../../ui/Callout';
import { Screen } from '../../ui/Screen';
import { PriceHistory } from '../priceHistory/PriceHistory';
import { DraftBanner } from './DraftBanner';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { getEditorPhase } from './editorPhase';
import { EditorUnavailable } from './EditorUnavailable';
import { AttachmentFields, ForecastFields } from './fields/fieldGroups';
import { ThesisField } from './fields/ProseFields';
import { createFormScroller, FormScrollView, ScrollTarget } from './form/scrolling';
import { useEditorActions } from './form/useEditorActions';
import { useEntryForm } from './form/useEntryForm';
import { LockedForecast } from './history/LockedForecast';
import { News } from './history/News';
import { Readings } from './history/Readings';
import { Rules } from './history/Rules';
import { Verdict } from './history/Verdict';
import { LateChanges } from './LateChanges';
import { LeaveGuard } from './LeaveGuard';
import { ReadingCard } from './reading/ReadingCard';
import { SubjectHeading } from './SubjectHeading';

interface EditorProps {
  subject: Subject;
  dossier: Dossier | undefined;
  market: MarketView<Question>;
  onDraftDiscarded: () => void;
}

export function Editor({ subject, dossier, market, onDraftDiscarded }: EditorProps) {
  // The cache still holds a removed question, but its price is no longer the market's.
  const isListed = market.trouble !== 'notFound' && !dossier?.unlisted;
  const question = isListed ? market.data : undefined;
  const phase = getEditorPhase(dossier, market.data);

  const { form, writer, baseEntry, restoredDraft } = useEntryForm(subject, dossier);
  const [scroller] = useState(createFormScroller);
  const actions = useEditorActions({ form, writer, scroller, baseEntry, question });

  // A new phase changes what saving does, and the callout that explains it is at the top.
  useEffect(() => {
    Keyboard.dismiss();
    scroller.scrollToTop();
  }, [phase, scroller]);

  if (phase === 'draftOnly' && !writer.hasUnsavedChanges()) return <EditorUnavailable market={market} />;

  const banners = (
    <>
      {phase !== 'locked' && !dossier?.unlisted && <FreshnessBanner of={market} />}
      {restoredDraft && <DraftBanner draft={restoredDraft} writer={writer} onDiscarded={onDraftDiscarded} />}
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen>
        <LeaveGuard writer={writer} />
        <EditorHeader questionId={subject.id} dossier={dossier} onDeleted={actions.discardChanges} />

        <FormScrollView scroller={scroller} banners={banners}>
          <SubjectHeading subject={subject} dossier={dossier} question={question} />
          {phase === 'draftOnly' && <Callout icon={Lock} {...strings.editor.news.draftOnly} />}
          {phase === 'closed' && <Callout icon={Clock} {...strings.editor.news.closed} />}
          {dossier && <News dossier={dossier} onCompareRules={scroller.scrollToRule} />}

          {dossier?.counterpointLockedAt ? (
            <>
              <LateChanges saved={baseEntry} />
              <Verdict dossier={dossier} />
              <PriceHistory questionId={subject.id} />
              <LockedForecast dossier={dossier} lockedAt={dossier.counterpointLockedAt} />
              <Readings dossier={dossier} />
              <ThesisField hint={strings.editor.thesis.afterLock} />
            </>
          ) : (
            <>
              <ReadingCard subject={subject} savedRevision={dossier && latestRevision(dossier)} question={question} />
              <ForecastFields />
              {dossier && <Readings dossier={dossier} />}
            </>
          )}

          <AttachmentFields writer={writer} />
          <ScrollTarget name="rule">
            <Rules original={subject.rulesText} changed={dossier?.changedRulesText ?? null} />
          </ScrollTarget>
        </FormScrollView>

        <EditorFooter phase={phase} actions={actions} writer={writer} />
      </Screen>
    </FormProvider>
  );
}
