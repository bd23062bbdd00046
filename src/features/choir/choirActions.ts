import { callApi } from '../../api/callApi';
import { api, type Choir } from '../../api/endpoints.generated';
import type { AppThunk } from '../../sync/dataStore';
import { storeAccount } from '../../sync/session/accountSlice';

type ChoirThunk = AppThunk<Promise<void>>;

const { endpoints } = api;

/** Shows a confirmed change without waiting for the refetches that the server's events cause. */
function storeChoir(choir?: Choir): AppThunk {
  return (dispatch, getState) => {
    const { account } = getState();
    const membership = choir && {
      id: choir.id,
      name: choir.name,
      role: choir.role,
      active: choir.active,
    };
    dispatch(
      api.util.updateQueryData('getCurrentChoir', undefined, () => ({ choir })),
    );
    if (account) {
      dispatch(storeAccount({ ...account, choir: membership }));
    }
  };
}

function storeResponse(request: AppThunk<Promise<Choir>>): ChoirThunk {
  return async dispatch => dispatch(storeChoir(await dispatch(request)));
}

export function createChoir(name: string): ChoirThunk {
  return storeResponse(callApi(endpoints.createChoir, { name }));
}

export function joinChoir(inviteCode: string): ChoirThunk {
  return storeResponse(callApi(endpoints.joinChoir, { inviteCode }));
}

export function renameChoir(choirId: string, name: string): ChoirThunk {
  return storeResponse(
    callApi(endpoints.renameChoir, { choirId, choirDetails: { name } }),
  );
}

export function replaceInviteCode(choirId: string): ChoirThunk {
  return storeResponse(callApi(endpoints.replaceInviteCode, choirId));
}

export function removeMember(choir: Choir, userId: string): ChoirThunk {
  return async dispatch => {
    await dispatch(
      callApi(endpoints.removeChoirMember, { choirId: choir.id, userId }),
    );
    const members = choir.members.filter(member => member.id !== userId);
    const memberIds = members.map(member => member.id);
    dispatch(storeChoir({ ...choir, members, memberIds }));
  };
}

export function leaveChoir(choirId: string, userId: string): ChoirThunk {
  return async dispatch => {
    await dispatch(callApi(endpoints.removeChoirMember, { choirId, userId }));
    dispatch(storeChoir());
  };
}

export function closeChoir(choirId: string): ChoirThunk {
  return async dispatch => {
    await dispatch(callApi(endpoints.closeChoir, choirId));
    dispatch(storeChoir());
  };
}
