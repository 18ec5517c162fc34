<!doctype html>
<html lang="en">
<body style="margin:0;padding:24px;font:17px/1.4 system-ui,sans-serif;color:#0e1f2a">
<p>Your Leadline sign-in code is</p>
<p style="font-size:34px;font-weight:700;letter-spacing:6px">{{.Code}}</p>
<p><a href="{{.Link}}" style="display:inline-block;padding:14px 24px;border-radius:16px;background:#0a6e8a;color:#fff;font-weight:600;text-decoration:none">Sign in on this phone</a></p>
<p style="font-size:15px;color:#566873">The code and the link work once, for {{.LifetimeMinutes}} minutes. If you did not ask to sign in, you can ignore this e-mail.</p>
</body>
</html>
