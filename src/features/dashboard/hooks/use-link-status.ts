import { useStore } from 'zustand';
import { useConnection } from '../../connection/connection.context';
import { getLinkStatus, type LinkStatus } from '../link-status';

export function useLinkStatus(): LinkStatus {
  return useStore(useConnection().store, getLinkStatus);
}
