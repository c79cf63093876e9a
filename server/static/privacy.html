<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy · Tornante</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 2rem 1.25rem 4rem;
        font:
          1.0625rem/1.55 system-ui,
          sans-serif;
      }
      h1 {
        font-size: 2rem;
        line-height: 1.2;
      }
      h2 {
        margin-top: 2.25rem;
        font-size: 1.25rem;
      }
      li {
        margin-bottom: 0.5rem;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Privacy in Tornante</h1>
      <p>
        Tornante has no ads, no tracking and no analytics. You can record and review rides without
        an account. You need one only to add friends and share rides with them.
      </p>

      <h2>What stays on your phone</h2>
      <p>
        Your recordings, their analysis, your personal bests, your privacy zones and your settings.
        They are kept out of cloud backups. They leave the phone only when you export or back them
        up yourself, move to a new Android phone by direct transfer, or share a ride as described
        below. A backup that you make holds your complete tracks and your zones and is not
        encrypted, so keep it private.
      </p>

      <h2>What the server stores</h2>
      <ul>
        <li>
          Your handle, a hash of your password, and when you signed up and signed in. Other
          signed-in riders can find your handle.
        </li>
        <li>
          Your email address, if you give one. It is used only for confirmation and password-reset
          codes, which pass through the server's mail provider. No other rider sees it.
        </li>
        <li>
          Your friends and friend requests, including declined ones, so that the same rider cannot
          keep asking.
        </li>
        <li>
          The rides you share: the name as you typed it, times, totals, accuracy score, whether the
          mount was firm, corners, and the trimmed track with lean and speed. Only you and the
          friends you picked can open them in the app. Whoever runs the server can read its
          database.
        </li>
        <li>
          A short-lived count of sign-up, sign-in and code attempts, filed under a keyed hash of
          your network address.
        </li>
      </ul>
      <p>
        The server's logs hold no passwords, session tokens, handles, email addresses, positions or
        network addresses of riders.
      </p>

      <h2>Before a ride is shared</h2>
      <p>
        Your phone removes the track near the start and the end and inside your privacy zones, with
        an extra margin. The totals are worked out again from what is left. The removed parts and
        your zones are never uploaded. This makes it harder to work out where you live, but not
        impossible, especially if you share many rides from one place. Times are real, and a stop in
        the middle of a ride shows unless a zone covers it. A zone that you add later does not
        change rides that are already shared, so the app offers to withdraw them.
      </p>

      <h2>Maps</h2>
      <p>
        Map backgrounds, where the app shows them, come from Mapbox. When a map loads, Mapbox sees
        your network address and which map tiles you ask for, and so the area you are looking at,
        which includes the start and end of your rides and your privacy zones. Your track is drawn
        on the phone and is not sent to Mapbox.
      </p>
      <p>On iPhone, Apple's map component displays those tiles, and it may contact Apple.</p>
      <p>
        The standard Android app has no Google Maps key and draws its maps itself. An Android app
        built with such a key uses Google's Maps SDK, which also reports device and usage data to
        Google.
      </p>

      <h2>Deleting your data</h2>
      <ul>
        <li>
          Withdrawing a share deletes that ride from the server. It cannot take back what a friend
          has already seen or saved.
        </li>
        <li>
          Removing a friend ends access to the rides shared between you, in both directions.
          Becoming friends again does not bring it back. The rides stay on the server until their
          owner withdraws them.
        </li>
        <li>
          Deleting your account deletes it from the server at once, with your friendships and the
          rides you shared. The rides on your phone stay.
        </li>
        <li>
          Deleting all data in Settings removes everything that the app keeps on the phone and signs
          you out. If you are signed in and online, it offers to withdraw your shares first. It does
          not delete your account.
        </li>
      </ul>
    </main>
  </body>
</html>
