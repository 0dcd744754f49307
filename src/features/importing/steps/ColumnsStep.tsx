import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { PickerField, PickerRow } from '@/components/fields/PickerField';
import { Column } from '@/components/Flow';
import { RowGroup } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { TaskControls } from '@/components/Progress';
import { Body, Footer, Screen } from '@/components/Screen';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { useTask } from '@/workflows/useTask';

import type { Answer, Decision } from '../tables/Interview';
import type { ListFile } from './useListFile';

const OPTIONS_IN_VIEW = 4;

interface ColumnsStepProps<Layout, Preview> {
  file: ListFile<Layout>;
  /** Reads the whole list. */
  prepare: (layout: Layout) => Promise<Preview>;
  onPrepared: (preview: Preview) => void;
}

/** Shows how a file is read, with every choice open to change. Doubtful ones must be answered. */
export function ColumnsStep<Layout, Preview>({
  file,
  prepare,
  onPrepared,
}: ColumnsStepProps<Layout, Preview>): ReactElement {
  const { t } = useLocale();
  const words = t.importing;
  const task = useTask();
  const [tried, setTried] = useState(false);

  const { decisions, unread, layout, problem } = file.interpretation;
  const questions = decisions.filter(({ question }) => question);
  const settled = decisions.filter(({ question }) => !question);
  const unanswered = questions.some(({ answered }) => !answered);

  const goOn = (): void => {
    setTried(true);
    if (unanswered || layout === undefined) return;
    task.start(async (report) => {
      await report({ label: words.reading, fraction: 0.2 });
      const preview = await prepare(layout);
      await report({ label: words.reading, fraction: 1 });
      onPrepared(preview);
    });
  };

  return (
    <Screen title={words.columnsTitle} subtitle={file.name} onBack={file.close}>
      <Body>
        {problem !== undefined && <Notice kind="danger" text={problem} />}
        {questions.length > 0 && (
          <Section title={words.toConfirm}>
            <Column gap="lg">
              {questions.map((decision) => (
                <Question
                  key={decision.id}
                  decision={decision}
                  overdue={tried}
                  onAnswer={(value) => file.answer(decision.id, value)}
                />
              ))}
            </Column>
          </Section>
        )}
        <Section
          title={words.asRead}
          note={unread.length > 0 ? words.unread(dotted(...unread)) : ''}
        >
          <RowGroup>
            {settled.map(({ id, label, hint, options, value }) => (
              <PickerRow
                key={id}
                {...{ label, hint, options, value }}
                onChange={(next) => file.answer(id, next)}
              />
            ))}
          </RowGroup>
        </Section>
      </Body>
      <Footer>
        {tried && unanswered && <Notice kind="danger" text={t.common.checkFields} />}
        <TaskControls task={task}>
          <Button label={words.toPreview} disabled={layout === undefined} onPress={goOn} />
        </TaskControls>
      </Footer>
    </Screen>
  );
}

interface QuestionProps {
  decision: Decision;
  /** The user has tried to go on. */
  overdue: boolean;
  onAnswer: (value: Answer) => void;
}

/** Nothing starts chosen, so that a wrong guess cannot be tapped through. */
function Question({ decision, overdue, onAnswer }: QuestionProps): ReactElement {
  const words = useLocale().t.importing;
  const { question, options, guess, value, answered } = decision;
  const Field = options.length > OPTIONS_IN_VIEW ? PickerField : ChoiceField;
  const hint = words.likely(options.find((option) => option.value === guess)?.label ?? '');
  return (
    <Field<Answer | null>
      label={question || ''}
      options={options}
      value={answered ? value : null}
      hint={hint}
      error={overdue && !answered ? `${words.needsAnswer} ${hint}` : undefined}
      onChange={(answer) => onAnswer(answer!)}
    />
  );
}
