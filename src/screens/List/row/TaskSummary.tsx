import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge, type BadgeProps } from '../../../components/Badge';
import type { Task } from '../../../domain/task';
import { useStyles } from './TaskRow.styles';

interface TaskSummaryProps {
  task: Task;
  badges: BadgeProps[];
  isChecked: boolean;
}

export function TaskSummary({ task, badges, isChecked }: TaskSummaryProps): ReactNode {
  const styles = useStyles();
  // "Manual" is the one badge with no icon. Alone, it shares the title's line if it fits.
  const isInline = task.note === '' && badges.every(badge => !badge.icon);

  return (
    <View style={[styles.summary, isInline && styles.inlineSummary]}>
      <View style={styles.text}>
        <AppText
          variant="row"
          color={isChecked ? 'textSecondary' : 'text'}
          style={isChecked && styles.checkedTitle}
        >
          {task.title}
        </AppText>
        {task.note !== '' && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {task.note.replace(/\n+/g, ' ')}
          </AppText>
        )}
      </View>
      <View style={styles.badges}>
        {badges.map((badge, index) => (
          // Index keys let a recycled row reuse its views.
          <Badge key={index} {...badge} />
        ))}
      </View>
    </View>
  );
}
