import { call, pagedCall } from '@job-scouting/contract/calls';
import { api } from './base';
import { download } from './download';
import { showWrittenScout } from './scouts';

const hiringApi = api.injectEndpoints({
  endpoints: (build) => ({
    setHiring: build.mutation({
      ...call('PUT /scouts/:id/hiring'),
      invalidatesTags: ['hiring'],
      onQueryStarted: showWrittenScout,
    }),
    funnel: build.query({ ...call('GET /company/funnel'), providesTags: ['scouts', 'hiring'] }),
    exportCandidates: build.mutation(download('GET /company/candidates.csv')),
    notes: build.infiniteQuery({
      ...pagedCall('GET /seekers/:publicCode/notes'),
      // A card or a name that goes out of reach takes notes with it.
      providesTags: ['notes', 'seekers'],
    }),
    addNote: build.mutation({ ...call('POST /seekers/:publicCode/notes'), invalidatesTags: ['notes'] }),
    editNote: build.mutation({ ...call('PUT /notes/:id'), invalidatesTags: ['notes'] }),
    deleteNote: build.mutation({ ...call('DELETE /notes/:id'), invalidatesTags: ['notes'] }),
  }),
});

export const {
  useSetHiringMutation,
  useFunnelQuery,
  useExportCandidatesMutation,
  useNotesInfiniteQuery,
  useAddNoteMutation,
  useEditNoteMutation,
  useDeleteNoteMutation,
} = hiringApi;
