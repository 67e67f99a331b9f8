import type { FC } from 'react';

interface AddToPlanButtonProps {
  plotId: string;
}

export const AddToPlanButton: FC<AddToPlanButtonProps> = () => null;
