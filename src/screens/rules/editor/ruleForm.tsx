import {useRef, useState, type ReactNode} from 'react';
import {useWindowDimensions, View, type ScrollView} from 'react-native';
import {
  ScreenFrame,
  ScreenHeader,
  ScrollColumn,
  TextField,
  useColumnStyle,
} from 'components';
import {createThemedStyles, useTransitionDuration} from 'contexts';
import {buildRuleLogic, type DraftField} from 'domain/ruleDraft';
import {joinPhrase} from 'domain/rulePhrase';
import {MAX_RULE_NAME_LENGTH} from 'domain/rules';
import {describeRule} from 'domain/ruleSentence';
import {LeaveGuard} from 'screens/shared/leaveGuard';
import {strings} from 'strings';
import {layout} from 'theme';
import {SentenceText} from '../sentenceText';
import {MAX_CONTENT_WIDTH, useColumnCount} from '../useColumnCount';
import {ActionSection} from './actionSection';
import {EditorNotice} from './editorNotice';
import {draftChanged, selectHasUnsavedChanges} from './editorSlice';
import {
  useEditorDispatch,
  useEditorSelector,
  useEditorStore,
} from './editorStore';
import {FieldViewsContext, useFieldError, useFieldRef} from './fieldErrors';
import {RepeatSection} from './repeatSection';
import {SaveButton} from './saveButton';
import {TriggerSection} from './triggerSection';

const MIN_COLUMN_WIDTH = 340;
/** In a lower window, a fixed sentence and the keyboard would leave no room for the field. */
const MIN_HEIGHT_FOR_FIXED_SENTENCE = 700;
const LONG_SENTENCE_LENGTH = 150;

function LiveSentence() {
  const styles = useStyles();
  const draft = useEditorSelector(state => state.draft);
  const sentence = describeRule(buildRuleLogic(draft));
  const isLong = joinPhrase(sentence).length > LONG_SENTENCE_LENGTH;
  return (
    <View style={styles.sentenceBox}>
      <SentenceText
        testID="rule-sentence"
        sentence={sentence}
        style={isLong ? styles.longSentence : styles.sentence}
      />
    </View>
  );
}

function NameField() {
  const dispatch = useEditorDispatch();
  const name = useEditorSelector(state => state.draft.name);
  const error = useFieldError('name', code => code === 'nameEmpty');
  return (
    <View ref={useFieldRef('name')}>
      <TextField
        testID="rule-name-input"
        label={strings.ruleEditor.name}
        isLabelHidden
        icon="tag-outline"
        placeholder={strings.ruleEditor.namePlaceholder}
        value={name}
        suffix={strings.common.formatCounter(
          [...name.trim()].length,
          MAX_RULE_NAME_LENGTH,
        )}
        error={error}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={text => dispatch(draftChanged({name: text}))}
      />
    </View>
  );
}

/** The kit has already been sent the draft, so a change during a save would be lost. */
function LockWhileSaving({children}: {children: ReactNode}) {
  const styles = useStyles();
  const isSaving = useEditorSelector(state => state.saveStatus === 'saving');
  return (
    <View style={[styles.stack, isSaving && styles.locked]}>{children}</View>
  );
}

export function RuleForm({title}: {title: string}) {
  const styles = useStyles();
  const editorStore = useEditorStore();
  const {height, fontScale} = useWindowDimensions();
  const {paddingHorizontal} = useColumnStyle(MAX_CONTENT_WIDTH);
  const isWide = useColumnCount(MIN_COLUMN_WIDTH) > 1;
  const animated = useTransitionDuration() > 0;
  const isSentenceFixed = height >= MIN_HEIGHT_FOR_FIXED_SENTENCE * fontScale;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [fieldViews] = useState(() => new Map<DraftField, View | null>());

  function scrollToField(field: DraftField) {
    if (contentRef.current) {
      fieldViews.get(field)?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, y - height / 4),
          animated,
        }),
      );
    }
  }

  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <ScreenFrame>
      <ScreenHeader
        title={title}
        trailing={<SaveButton onInvalid={scrollToField} />}
      />
      <View style={[styles.fixed, {paddingHorizontal}]}>
        <EditorNotice />
        {isSentenceFixed && <LiveSentence />}
        {/* The gap before this view separates what is fixed from what scrolls. */}
        <View />
      </View>
      <ScrollColumn
        ref={scrollRef}
        maxWidth={MAX_CONTENT_WIDTH}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}>
        <View ref={contentRef} collapsable={false}>
          <FieldViewsContext value={fieldViews}>
            <LockWhileSaving>
              {!isSentenceFixed && <LiveSentence />}
              <NameField />
              <View style={[styles.stack, isWide && styles.columns]}>
                <View style={columnStyle}>
                  <TriggerSection />
                </View>
                <View style={columnStyle}>
                  <ActionSection />
                  <RepeatSection />
                </View>
              </View>
            </LockWhileSaving>
          </FieldViewsContext>
        </View>
      </ScrollColumn>
      <LeaveGuard
        isActive={() => selectHasUnsavedChanges(editorStore.getState())}
        {...strings.ruleEditor.leave}
      />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  fixed: {gap: layout.gap, paddingTop: layout.gap},
  // Room for the focus ring of the name field.
  content: {paddingTop: 1},
  stack: {gap: layout.gap},
  columns: {flexDirection: 'row'},
  column: {flex: 1},
  locked: {opacity: 0.6, pointerEvents: 'none'},
  sentenceBox: {
    padding: layout.cardPadding,
    borderRadius: layout.cardRadius,
    backgroundColor: colors.tint,
  },
  sentence: {fontSize: 17, lineHeight: 24},
  longSentence: {fontSize: 14, lineHeight: 19},
}));
