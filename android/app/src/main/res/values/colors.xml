<resources>
    <color name="accent">#1B6E24</color>
    <color name="bootsplash_background">#62C268</color>
    <color name="ic_launcher_background">#62C268</color>
    <color name="window_background">#FFFFFF</color>
</resources>
