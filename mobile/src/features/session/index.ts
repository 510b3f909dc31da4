export { useAuth } from './AuthProvider.tsx';
export { useSession, useSyncStatus } from './SessionContext.ts';
export { useAccount, useAccountRequest } from './useAccount.ts';
export { useProfile, useUpdateProfile } from './useProfile.ts';
export { useEditedRecord, useQuery } from './useQuery.ts';
export { useSaveSetting, useWriteRecords } from './useWriteRecords.ts';
