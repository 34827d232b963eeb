import { useState } from 'react';
import { SiteNote } from '@/components/doses/SiteNote';
import { SiteSheet } from '@/components/doses/SiteSheet';
import { OpenRow } from '@/components/ui/OpenRow';
import { describeSite } from '@/src/lib/doses/form/describe';

/** The injection's site, which opens the body map. A dose from the past may have none. */
export function SiteRow({ form, review, isEdit }) {
  const [open, setOpen] = useState(false);
  const { site, siteNote, injection } = review;
  return (
    <>
      <OpenRow
        icon="body-outline"
        title="Site"
        detail={describeSite(review, isEdit)}
        note={siteNote && <SiteNote note={siteNote} />}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <SiteSheet
          value={site?.id ?? null}
          optional={injection.takenAt !== null}
          onChange={(siteId) => form.setValue('siteId', siteId, { shouldDirty: true })}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}
