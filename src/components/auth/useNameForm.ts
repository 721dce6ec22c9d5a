import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useCurrentUser } from '../../hooks/useSession';
import { requiredText } from '../form';

const nameSchema = z.object({ name: requiredText(100) });

export function useNameForm() {
  const { name } = useCurrentUser();
  return useForm({ resolver: zodResolver(nameSchema), values: { name: name ?? '' } });
}
