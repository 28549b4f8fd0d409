import { getEuroAmount, getRecord } from '../../data/content';
import { parseInlineMarkup } from '../../domain/inlineMarkup';
import { useLocale } from '../../i18n/LocaleProvider';
import { useShowTerm } from '../../store/overlayStore';
import { AppText } from '../AppText';

/** A German term inside an `AppText`. It opens its glossary entry, unless `isStatic`. */
export function TermSpan({ termId, text, isStatic = false }) {
  const { language } = useLocale();
  const showTerm = useShowTerm();
  const linkProps = isStatic ? undefined : { role: 'link', onPress: () => showTerm(termId) };

  return (
    <AppText weight="medium" color="blue" isGerman {...linkProps}>
      {text ?? getRecord('glossary', termId, language).germanTerm}
    </AppText>
  );
}

/** Content text with inline markup. It takes the props of `AppText`. Inside a button, set `isStatic`. */
export function RichText({ markup, isStatic, ...textProps }) {
  const { formatEuros } = useLocale();
  const spans = parseInlineMarkup(markup, (amountId) => formatEuros(getEuroAmount(amountId)));

  return (
    <AppText {...textProps}>
      {spans.map(({ type, text, termId }, index) => {
        if (type === 'term') return <TermSpan key={index} termId={termId} text={text} isStatic={isStatic} />;
        if (type === 'bold')
          return (
            <AppText key={index} weight="medium">
              {text}
            </AppText>
          );
        return text;
      })}
    </AppText>
  );
}
