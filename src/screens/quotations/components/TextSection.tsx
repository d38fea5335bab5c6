import {Card} from '../../../components/Card';
import {SectionLabel} from '../../../components/SectionLabel';
import {Text} from '../../../components/Text';

/** Renders nothing for an empty `text`. */
export function TextSection({title, text}: {title: string; text: string}) {
  return text === '' ? null : (
    <Card className="gap-1 px-3.5 py-3">
      <SectionLabel title={title} />
      <Text selectable>{text}</Text>
    </Card>
  );
}
