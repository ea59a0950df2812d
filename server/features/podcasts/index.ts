import type { User } from '@/core/api/accounts';
import { getEpisode, listEpisodes } from '@/core/api/podcasts';
import { mayHear } from '@/core/catalogue/terms';
import { found, Refusal } from '@/core/refusal';
import type { Feature } from '@/server/feature';
import { isListed, perCatalogue, readCatalogue } from '@/server/features/catalogue/snapshot';
import { signedLink } from '@/server/features/files/links';
import { route } from '@/server/http/route';

const listedEpisodes = perCatalogue((catalogue) =>
  [...catalogue.episodes.values()]
    .filter((episode) => isListed(catalogue, episode))
    .map((episode) => {
      const region = catalogue.regions.get(episode.regionId ?? '');
      return { ...episode, region, regionName: region?.name ?? null };
    })
    .sort(
      (a, b) =>
        (a.regionName ?? '').localeCompare(b.regionName ?? '') || a.title.localeCompare(b.title),
    ),
);

function forListener(user: User, episode: ReturnType<typeof listedEpisodes>[number]) {
  return { ...episode, locked: !mayHear(user, episode, episode.region) };
}

export const podcasts: Feature = {
  routes: [
    route(listEpisodes, async (ctx, { user, query: { regionId } }) => ({
      items: listedEpisodes(await readCatalogue(ctx))
        .filter((episode) => regionId === undefined || episode.regionId === regionId)
        .map((episode) => forListener(user, episode)),
    })),
    route(getEpisode, async (ctx, { user, params }) => {
      const listed = listedEpisodes(await readCatalogue(ctx)).find(({ id }) => id === params.id);
      const episode = forListener(user, found(listed, 'Episode'));
      if (episode.locked) throw new Refusal(403, 'membersOnly', 'This episode is for members');
      return { ...episode, audioUrl: signedLink(ctx, episode.audioKey) };
    }),
  ],
};
