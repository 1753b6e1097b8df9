<resources>
    <color name="blue">#0761E0</color>
    <color name="page">#FCFCFC</color>
</resources>
