import ExpenseDetailScreen from '../../screens/expenses/ExpenseDetailScreen';
import ExpenseFormScreen from '../../screens/expenses/ExpenseFormScreen';
import { RootStack } from '../RootStack';

export type ExpensesParamList = {
  ExpenseDetail: { expenseId: string };
  ExpenseForm: { eventId?: string; expenseId?: string; mutationId?: string } | undefined;
};

export const expensesRoutes = (
  <RootStack.Group>
    <RootStack.Screen
      name="ExpenseDetail"
      component={ExpenseDetailScreen}
      getId={({ params }) => params.expenseId}
    />
    <RootStack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
  </RootStack.Group>
);
