import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';

export function EmptySection({message}: {message: string}) {
  return (
    <Card className="p-3.5">
      <Text color="textMuted">{message}</Text>
    </Card>
  );
}
