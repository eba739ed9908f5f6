import type { Dossier, Subject } from '@foreword/domain/dossier';
import type { Question } from '@foreword/domain/market';
import type { MarketView } from '../../market/hooks';

import { StyleSheet, View } from 'react-native';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { FormProvider } from 'react-hook-form';

import { latestRevision } from '@foreword/domain/dossier';
import { FreshnessBanner } from '../../market/parts/states';
import { useServices } from '../../services/context';
import { strings } from '../../strings';
import { space } from '../../theme';
import { Callout } from '../../ui/Callout';
import { Screen } from '../../ui/Screen';
import { CitationsField } from './citations/CitationsField';
import { DraftBanner } from './DraftBanner';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { ConvictionField, WeightField } from './fields/ChoiceFields';
import { ClippingsField } from './fields/ClippingsField';
import { HorizonField } from './fields/HorizonField';
import { CounterpointField, ThesisField } from './fields/ProseFields';
import { TagsField } from './fields/TagsField';
import { useAnchors } from './form/useAnchors';
import { useEntryForm } from './form/useEntryForm';
import { useExits } from './form/useExits';
import { LockedForecast } from './history/LockedForecast';
import { News } from './history/News';
import { Readings } from './history/Readings';
import { Rules } from './history/Rules';
import { Verdict } from './history/Verdict';
import { LateChanges } from './LateChanges';
import { LeaveGuard } from './LeaveGuard';
import { ReadingCard } from './reading/ReadingCard';
import { SubjectHeading } from './SubjectHeading';

/** Room under the caret for the footer, which rides on the keyboard, and for a field's message or the next field. */
const CARET_CLEARANCE = 168;

interface EditorProps {
  subject: Subject;
  dossier: Dossier | undefined;
  market: MarketView<Question>;
  onDiscarded: () => void;
}

export function Editor({ subject, dossier, market, onDiscarded }: EditorProps) {
  const { AwareScrollView } = useServices().keyboard;
  const entry = useEntryForm(subject, dossier);
  const { attachScroller, at, reveal } = useAnchors();
  const lockedAt = dossier?.counterpointLockedAt ?? null;
  const isLocked = lockedAt !== null;
  const isTooLate = !dossier && market.data?.status === 'settled';
  const exits = useExits(entry, { market: market.data, isLocked, reveal, onDiscarded });

  return (
    <FormProvider {...entry.form}>
      <Screen>
        <LeaveGuard keeper={entry.keeper} />
        <EditorHeader questionId={subject.id} dossier={dossier} onDeleted={exits.abandon} />
        {!isLocked && !dossier?.unlisted && <FreshnessBanner of={market} />}
        {entry.restoredFrom && <DraftBanner writtenAt={entry.restoredFrom} onDiscard={exits.discardDraft} />}

        <AwareScrollView
          ref={attachScroller}
          bottomOffset={CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
        >
          <View ref={at('page')} collapsable={false} style={styles.page}>
            <SubjectHeading subject={subject} dossier={dossier} price={market.data?.yesPrice ?? null} />
            {isTooLate && (
              <Callout icon={Lock} title={strings.editor.late.title} body={strings.editor.late.noDossierBody} />
            )}
            {!isLocked && market.data?.status === 'closed' && <Callout icon={Clock} {...strings.editor.news.closed} />}
            {dossier && <News dossier={dossier} onCompareRules={() => reveal('rule')} />}

            {dossier && isLocked ? (
              <>
                <LateChanges saved={entry.untouched} />
                <Verdict dossier={dossier} />
                <LockedForecast dossier={dossier} lockedAt={lockedAt} />
                <Readings dossier={dossier} />
              </>
            ) : (
              <>
                <View ref={at('reading')}>
                  <ReadingCard subject={subject} saved={dossier && latestRevision(dossier)} market={market.data} />
                </View>
                <ConvictionField />
                <WeightField />
                <View ref={at('horizon')}>
                  <HorizonField />
                </View>
              </>
            )}

            <View ref={at('thesis')}>
              <ThesisField isLocked={isLocked} />
            </View>
            {!isLocked && (
              <View ref={at('counterpoint')}>
                <CounterpointField />
              </View>
            )}
            {dossier && !isLocked && <Readings dossier={dossier} />}
            <View ref={at('citations')}>
              <CitationsField />
            </View>
            <View ref={at('tags')}>
              <TagsField />
            </View>
            <View ref={at('clippings')}>
              <ClippingsField keeper={entry.keeper} />
            </View>
            <View ref={at('rule')}>
              <Rules original={subject.rulesText} changed={dossier?.changedRulesText ?? null} />
            </View>
          </View>
        </AwareScrollView>

        <EditorFooter
          keeper={entry.keeper}
          label={isTooLate ? strings.editor.draft.keep : strings.editor[isLocked ? 'saveNotes' : 'save']}
          onPress={isTooLate ? exits.keepDraft : exits.save}
        />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
